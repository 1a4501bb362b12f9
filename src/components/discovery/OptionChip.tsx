import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import type { ChoiceOption } from '@/components/shared/ChoiceChips';
import { DividedList } from '@/components/shared/DividedList';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/components/shared/Text';

interface OptionChipProps<Value> {
  label: string;
  description?: string;
  icon?: IconName;
  /** The first option is the default. */
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter chip that opens a sheet of mutually exclusive options. */
export function OptionChip<Value>({
  label,
  description,
  icon,
  options,
  value,
  onChange,
}: OptionChipProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const isDefault = value === options[0]?.value;

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const selectOption = (option: ChoiceOption<Value>) => {
    setIsSheetOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Chip
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        label={isDefault ? label : selectedLabel}
        icon={icon}
        trailingIcon="chevron-down"
        isSelected={!isDefault}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        description={description}
      >
        <View role="radiogroup" aria-label={label} className="-mt-2">
          <DividedList>
            {options.map((option) => {
              const isSelected = option.value === value;
              return (
                <Pressable
                  key={option.label}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={isSelected}
                  onPress={() => selectOption(option)}
                  className="min-h-[52px] flex-row items-center gap-3 py-2 pr-2.5 active:opacity-70"
                >
                  {option.icon && <Icon name={option.icon} color="textMuted" />}
                  <Text variant={isSelected ? 'labelLarge' : 'bodyLarge'} className="flex-1">
                    {option.label}
                  </Text>
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                    color={isSelected ? 'primary' : 'borderStrong'}
                  />
                </Pressable>
              );
            })}
          </DividedList>
        </View>
      </Sheet>
    </>
  );
}
