import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStored } from '@/hooks/useStored';
import { preferencesStore } from '@/store/preferences';
import { IsDarkContext } from '@/styles/theme';
import { darkColors, lightColors } from '@/styles/theme/colors';

export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStored(preferencesStore, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const { ground } = isDark ? darkColors : lightColors;

  // The window shows through while a screen slides or the phone turns.
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);

  const colors = { ...DefaultTheme.colors, background: ground, card: ground };
  return (
    <IsDarkContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors }}>{children}</ThemeProvider>
    </IsDarkContext>
  );
}
