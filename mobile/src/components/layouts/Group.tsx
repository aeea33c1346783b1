import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/styles/theme';

interface Props {
  gap?: keyof typeof spacing;
  /** Brings the page's margins, to stand among rows that run from edge to edge. */
  inset?: boolean;
  children: ReactNode;
}

const MARGINS = { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm };

/** A column with even gaps. */
export function Group({ gap = 'sm', inset, children }: Props): ReactElement {
  return <View style={[{ gap: spacing[gap] }, inset && MARGINS]}>{children}</View>;
}
