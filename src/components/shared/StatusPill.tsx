import { clsx } from 'clsx';
import { View } from 'react-native';

import { toneStyles, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
  className?: string;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
  className,
}: StatusPillProps) {
  const { containerClassName, onContainerColor, solidClassName } = toneStyles[tone];
  return (
    // The outer row stops the pill from stretching in a column without overriding `alignSelf`.
    <View className={clsx('max-w-full flex-row', className)}>
      <View
        className={clsx(
          'shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
          containerClassName,
        )}
      >
        {hasDot && <View className={clsx('h-1.5 w-1.5 rounded-full', solidClassName)} />}
        {icon && <Icon name={icon} size={14} color={onContainerColor} />}
        <Text variant="captionStrong" color={onContainerColor} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
