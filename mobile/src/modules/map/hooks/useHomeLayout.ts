import { canDispatch } from '@muster/domain/accounts/roles';
import type { Covered } from '@muster/domain/map/viewport';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/hooks/useMe';
import { spacing, TOUCH_SIZE } from '@/styles/theme';

const WIDE_FROM = 700;
const TABLET_ON_ITS_SIDE = { width: 900, height: 600 };
export const PANEL_WIDTH = 380;
const SHEET_SHARE = 0.42;

interface HomeLayout {
  /** A tablet, or a phone on its side, shows the selection in a side panel. */
  isWide: boolean;
  /** A dispatcher's tablet always shows the panel, and the map lies beside it. */
  keepsPanel: boolean;
  sheetHeight: number;
  /** What the search bar and an open sheet or panel hide. */
  covered: Covered;
}

export function useHomeLayout(): HomeLayout {
  const { width, height } = useWindowDimensions();
  const { top, left } = useSafeAreaInsets();
  const isRoomy = width >= TABLET_ON_ITS_SIDE.width && height >= TABLET_ON_ITS_SIDE.height;
  const keepsPanel = canDispatch(useMe()) && isRoomy;

  return useMemo(() => {
    const isWide = width >= WIDE_FROM;
    const sheetHeight = Math.round(height * SHEET_SHARE);
    const covered = isWide
      ? { top, left: keepsPanel ? spacing.lg : left + spacing.lg + PANEL_WIDTH }
      : { top: top + TOUCH_SIZE, bottom: sheetHeight };
    return { isWide, keepsPanel, sheetHeight, covered };
  }, [width, height, top, left, keepsPanel]);
}
