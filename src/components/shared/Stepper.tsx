import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  hint?: string;
  error?: string;
}

export function Stepper({ value, min, max, onChange, ...fieldProps }: StepperProps) {
  const { t } = useTranslation('common');
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center rounded-control border border-border-strong bg-surface-muted p-1">
        <IconButton
          icon="remove"
          variant="surface"
          label={t('stepper.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text aria-live="polite" variant="title" className="flex-1 text-center">
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="surface"
          label={t('stepper.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}
