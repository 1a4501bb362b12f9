import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useShadows } from '@/theme/shadows';

import type { ChoiceOption } from './ChoiceChips';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  track: {
    trackClassName: 'rounded-control bg-surface-muted',
    segmentClassName: 'flex-1 rounded-chip px-2',
    selectedClassName: 'bg-surface',
    selectedColor: 'primary',
  },
  floating: {
    trackClassName: 'self-center rounded-full bg-surface',
    segmentClassName: 'rounded-full px-4',
    selectedClassName: 'bg-primary',
    selectedColor: 'onPrimary',
  },
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'track',
  className,
}: SegmentedControlProps<Value>) {
  const shadows = useShadows();
  const { trackClassName, segmentClassName, selectedClassName, selectedColor } = VARIANTS[variant];

  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx('flex-row p-1', trackClassName, className)}
      style={variant === 'floating' && shadows.floating}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-70',
              segmentClassName,
              isSelected ? selectedClassName : 'bg-transparent',
            )}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
