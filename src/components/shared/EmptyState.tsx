import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  className,
}: EmptyStateProps) {
  return (
    <View className={clsx('grow items-center justify-center px-6 py-6', className)}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="mt-5 w-full max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        ) : null}
        {action && <Button {...action} className="mt-3 min-w-48 max-w-full self-center" />}
        {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
      </View>
    </View>
  );
}
