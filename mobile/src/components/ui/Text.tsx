import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  LARGEST_TEXT_SCALE,
  MODEST_TEXT_SCALE,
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

const LargestScaleContext = createContext(LARGEST_TEXT_SCALE);

/** Holds back the growth of all text inside it, which would leave a map or a form no room. */
export function ModestText({ children }: { children: ReactNode }): ReactElement {
  return <LargestScaleContext value={MODEST_TEXT_SCALE}>{children}</LargestScaleContext>;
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
      maxFontSizeMultiplier={use(LargestScaleContext)}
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
