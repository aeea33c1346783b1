import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  LARGEST_TEXT_SCALE,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '@/styles/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
