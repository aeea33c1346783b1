import { useWindowDimensions } from 'react-native';

export const LARGEST_TEXT_SCALE = 2;

/** For text that is large already, or that would otherwise leave a map no room. */
export const MODEST_TEXT_SCALE = 1.4;

/** How much the system's text size enlarges text, for layouts that must make room for it. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), LARGEST_TEXT_SCALE);
}

const NARROWEST_ROOMY_WIDTH = 280;

/** Whether text is so large for the screen that nothing should stand beside it. */
export function useIsCramped(): boolean {
  const { width } = useWindowDimensions();
  return width / useTextScale() < NARROWEST_ROOMY_WIDTH;
}
