import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { SearchField } from '../ui/SearchField';
import { Drawer } from './Drawer';

const RESULTS_SHARE_OF_SCREEN = 0.8;

interface Props {
  title: string;
  search: ComponentProps<typeof SearchField>;
  onClose: () => void;
  children: ReactNode;
}

/** It stays tall however few results are left, so that the field does not move while typing. */
export function SearchDrawer({ title, search, onClose, children }: Props): ReactElement {
  const minHeight = useWindowDimensions().height * RESULTS_SHARE_OF_SCREEN;
  return (
    <Drawer title={title} onClose={onClose}>
      <SearchField {...search} />
      <View style={{ minHeight, gap: spacing.sm }}>{children}</View>
    </Drawer>
  );
}
