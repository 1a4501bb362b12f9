import { View } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label?: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            variant="choice"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
