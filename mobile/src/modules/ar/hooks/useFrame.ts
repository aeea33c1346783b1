import type { Frame } from '@muster/domain/ar/layout';
import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { spacing, TOUCH_SIZE, typography, useTextScale } from '@/styles/theme';

const LABEL_WIDTH = 172;
const LABEL_TEXT_HEIGHT = typography.label.lineHeight + typography.caption.lineHeight;

/** The measures of the view that is given `onLayout`. Labels grow with the system's text size. */
export function useFrame(): { frame: Frame; onLayout: (event: LayoutChangeEvent) => void } {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<LayoutRectangle>();
  const { width, height } = measured ?? window;
  const textScale = useTextScale();

  const frame = useMemo(() => {
    const labelHeight = LABEL_TEXT_HEIGHT * textScale + spacing.md;
    return {
      width,
      height,
      labelHeight,
      labelWidth: Math.min(LABEL_WIDTH * textScale, width - spacing.xxl),
      clearTop: spacing.md,
      // The edge arrows, and the bar under them.
      clearBottom: labelHeight + TOUCH_SIZE * textScale + 3 * spacing.md,
    };
  }, [width, height, textScale]);

  return { frame, onLayout: ({ nativeEvent }) => setMeasured(nativeEvent.layout) };
}
