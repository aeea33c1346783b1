import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, LARGEST_TEXT_SCALE, themed, useColors, useIsDark } from '@/styles/theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet rises above the keyboard only for its own kind of input. */
export const InSheetContext = createContext(false);

/** Bare text entry in the app's type and colours. */
export function Input({ style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const Entry = (
    use(InSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  return (
    <Entry
      placeholderTextColor={colors.muted}
      cursorColor={colors.action}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) => ({
  input: {
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
