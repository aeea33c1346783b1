import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export { gradients, tint, type ColorName, type Tone } from './colors';
export { FLOATING_SHADOW, radius, spacing, TOUCH_SIZE } from './spacing';
export { LARGEST_TEXT_SCALE, MODEST_TEXT_SCALE, useIsCramped, useTextScale } from './textScale';
export { fonts, typography, type TextVariant } from './typography';

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a file's styles once for each theme, and returns the hook that picks between them. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
