import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tinted: { className: 'bg-primary-container', color: 'onPrimaryContainer' },
  accent: { className: 'bg-accent-container', color: 'onAccentContainer' },
  neutral: { className: 'bg-surface-muted', color: 'text' },
  destructive: { className: 'bg-error-container', color: 'onErrorContainer' },
  text: { className: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps extends Pick<PressableProps, 'aria-label' | 'role' | 'testID'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  className,
  ...pressableProps
}: ButtonProps) {
  const colors = useThemeColors();
  const { color } = VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-control py-2 active:opacity-75',
        isLarge ? 'min-h-[52px] px-4' : 'min-h-11 px-3.5',
        VARIANTS[variant].className,
        disabled && 'opacity-50',
        className,
      )}
      {...pressableProps}
    >
      {/* The label stays in the layout while loading, so the button keeps its size. */}
      <View className={clsx('max-w-full flex-row items-center gap-2', isLoading && 'opacity-0')}>
        {icon && <Icon name={icon} size={isLarge ? 20 : 18} color={color} />}
        <Text
          variant={isLarge ? 'labelLarge' : 'label'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} className="absolute" />}
    </Pressable>
  );
}
