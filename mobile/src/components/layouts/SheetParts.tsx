import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed } from '@/styles/theme';

// A screen reader announces the library's own background and handle as sliders, in English.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetGrip(): ReactElement {
  return <View style={useStyles().grip} />;
}

const useStyles = themed((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.16)',
    pointerEvents: 'none',
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.6,
  },
}));
