import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
