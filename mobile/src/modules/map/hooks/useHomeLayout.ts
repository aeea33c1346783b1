import type { Covered } from '@muster/domain/map/viewport';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_SIZE } from '@/styles/theme';

const WIDE_FROM = 700;
export const PANEL_WIDTH = 380;
const SHEET_SHARE = 0.42;

interface HomeLayout {
  /** A tablet, or a phone on its side, shows the selection in a side panel. */
  isWide: boolean;
  sheetHeight: number;
  /** What the search bar and an open sheet or panel hide. */
  covered: Covered;
}

export function useHomeLayout(): HomeLayout {
  const { width, height } = useWindowDimensions();
  const { top, left } = useSafeAreaInsets();

  return useMemo(() => {
    const isWide = width >= WIDE_FROM;
    const sheetHeight = Math.round(height * SHEET_SHARE);
    const covered = isWide
      ? { top, left: left + spacing.lg + PANEL_WIDTH }
      : { top: top + TOUCH_SIZE, bottom: sheetHeight };
    return { isWide, sheetHeight, covered };
  }, [width, height, top, left]);
}
