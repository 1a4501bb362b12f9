import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceOption } from './ChoiceChips';
import { Field } from './Field';

interface MultiChoiceChipsProps<Value> {
  label?: string;
  options: readonly ChoiceOption<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  error?: string;
  hint?: string;
}

export function MultiChoiceChips<Value>({
  options,
  value: selectedValues,
  onChange,
  ...fieldProps
}: MultiChoiceChipsProps<Value>) {
  const toggleValue = (value: Value) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              variant="choice"
              label={option.label}
              icon={isSelected ? 'checkmark' : (option.icon ?? 'add')}
              isSelected={isSelected}
              onPress={() => toggleValue(option.value)}
            />
          );
        })}
      </View>
    </Field>
  );
}
