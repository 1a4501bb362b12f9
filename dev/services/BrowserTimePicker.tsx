import { useColorScheme } from 'react-native';

import type { TimePickerProps } from '@/services/types';
import { radii, spacing } from '@/theme/dimensions';
import { fontFamilies } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useThemeColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: 44,
        padding: `0 ${spacing[2]}px`,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.chip,
        background: colors.surface,
        color: colors.text,
        colorScheme,
        font: `14px ${fontFamilies.body}`,
      }}
    />
  );
}
