import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  filter: {
    shapeClassName: 'rounded-full',
    selectedClassName: 'border-primary bg-primary',
    selectedColor: 'onPrimary',
  },
  choice: {
    shapeClassName: 'rounded-chip',
    selectedClassName: 'border-primary bg-primary-container',
    selectedColor: 'onPrimaryContainer',
  },
} as const;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  variant = 'filter',
  icon,
  trailingIcon,
  role = 'checkbox',
  disabled = false,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const { shapeClassName, selectedClassName, selectedColor } = VARIANTS[variant];
  const color = isSelected ? selectedColor : 'text';

  return (
    // The vertical padding extends the 36 pt chip to a 44 pt touch target.
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('max-w-full py-1 active:opacity-70', disabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 border px-3 py-1',
          shapeClassName,
          isSelected ? selectedClassName : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
