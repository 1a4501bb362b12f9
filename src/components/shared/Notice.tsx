import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toneStyles, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle-outline',
  accent: 'information-circle-outline',
  error: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  className,
  children,
}: NoticeProps) {
  const { containerClassName, onContainerColor } = toneStyles[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-control p-3', containerClassName, className)}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={onContainerColor} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" color={onContainerColor}>
            {title}
          </Text>
        ) : null}
        <Text color={onContainerColor}>{message}</Text>
        {children}
      </View>
    </View>
  );
}
