import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PickerFieldProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  error?: string;
  className?: string;
}

/** A button styled as a field, which opens a picker. */
export function PickerField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface-muted px-4 py-2 active:opacity-70',
          fieldProps.error ? 'border-error' : 'border-border-strong',
        )}
      >
        <Text variant="bodyLarge" color={value ? 'text' : 'textMuted'} className="flex-1">
          {text}
        </Text>
        <Icon name={icon} size={18} color="textMuted" />
      </Pressable>
    </Field>
  );
}
