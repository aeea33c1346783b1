import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { radius } from '@/styles/theme';
import { videoColors } from '../palette';

interface Props {
  label: string;
  aspectRatio: number;
  onPress: () => void;
  children: ReactNode;
}

export function PictureButton({ label, aspectRatio, onPress, children }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()}>
      <View style={[styles.picture, { aspectRatio }]}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picture: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: videoColors.ground,
    // A native player would keep the touch for itself.
    pointerEvents: 'none',
  },
});
