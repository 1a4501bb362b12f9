import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { spacing } from '@/theme/dimensions';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  'aria-label'?: string;
}

const THUMB_OFFSET = spacing[5];

/** The whole row is one switch control, so its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled = false,
  'aria-label': accessibleName = label,
}: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={accessibleName}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 py-1 active:opacity-70',
        disabled && 'opacity-50',
      )}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx('w-[52px] rounded-full p-1', value ? 'bg-primary' : 'bg-border-strong')}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
