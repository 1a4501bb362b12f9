import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  neutral: { className: 'bg-surface-muted', color: 'text' },
  tinted: { className: 'bg-primary-container', color: 'onPrimaryContainer' },
  surface: { className: 'bg-surface', color: 'text' },
  overlay: { className: 'bg-scrim/50', color: 'white' },
  plain: { className: 'bg-transparent', color: 'textMuted' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps extends Pick<
  PressableProps,
  'role' | 'aria-selected' | 'aria-checked' | 'testID'
> {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  color?: ColorName;
  disabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = 'medium',
  color = VARIANTS[variant].color,
  disabled = false,
  isLoading = false,
  className,
  ...pressableProps
}: IconButtonProps) {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center active:opacity-70',
        size === 'large' ? 'h-[52px] w-[52px] rounded-control' : 'h-11 w-11 rounded-full',
        VARIANTS[variant].className,
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size === 'large' ? 24 : 22} color={color} />
      )}
    </Pressable>
  );
}
