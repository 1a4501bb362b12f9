import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, Pressable, Text } from 'react-native';

import { typography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import type { TimePickerProps } from '../types';

// The picker takes a Date. No clock changes on this day, so every time of day exists.
const REFERENCE_DATE = '2024-01-15';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useThemeColors();
  const pickerProps = {
    mode: 'time' as const,
    value: dayjs(`${REFERENCE_DATE}T${value}`).toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        aria-label={label}
        display="compact"
        locale="en-GB"
        accentColor={colors.primary}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      className="min-h-11 min-w-20 items-center justify-center rounded-chip border border-border-strong bg-surface px-3 active:opacity-70"
    >
      <Text style={[typography.bodyLarge, { color: colors.text }]}>{value}</Text>
    </Pressable>
  );
}
