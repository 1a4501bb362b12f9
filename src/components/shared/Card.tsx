import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { useShadows } from '@/theme/shadows';

const PADDING_CLASS_NAMES = { none: '', normal: 'p-4', large: 'p-5' };

interface CardProps extends Pick<ViewProps, 'aria-label' | 'testID'> {
  padding?: keyof typeof PADDING_CLASS_NAMES;
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({ padding = 'normal', onPress, className, ...viewProps }: CardProps) {
  const shadows = useShadows();
  const cardClassName = clsx('rounded-card bg-surface', PADDING_CLASS_NAMES[padding], className);

  if (!onPress) return <View className={cardClassName} style={shadows.card} {...viewProps} />;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-80')}
      style={shadows.card}
      {...viewProps}
    />
  );
}
