import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

function createNavigationTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

const lightTheme = createNavigationTheme(lightColors, false);
const darkTheme = createNavigationTheme(darkColors, true);

export function useNavigationTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
