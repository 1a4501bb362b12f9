import { useColorScheme, type ViewStyle } from 'react-native';

import { darkColors } from './colors';

type Shadows = Record<'card' | 'floating' | 'bar', ViewStyle>;

const lightShadows: Shadows = {
  card: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 4px 18px rgba(0, 0, 0, 0.14)' },
  bar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.06)' },
};

// A shadow is invisible on a dark background, so a border separates surfaces instead.
const darkShadows: Shadows = {
  card: { borderWidth: 1, borderColor: darkColors.border },
  floating: { borderWidth: 1, borderColor: darkColors.border },
  bar: { borderTopWidth: 1, borderColor: darkColors.border },
};

export function useShadows(): Shadows {
  return useColorScheme() === 'dark' ? darkShadows : lightShadows;
}
