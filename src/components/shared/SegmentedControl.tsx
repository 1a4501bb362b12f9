import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { ChoiceOption } from './ChoiceChips';
import { Icon } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;

  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,

  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx('flex-row rounded-control bg-surface-muted p-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-chip px-2 active:opacity-70',
              isSelected ? 'bg-surface' : 'bg-transparent',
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
