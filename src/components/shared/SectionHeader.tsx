import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, description, trailing, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3 pt-2', className)}>
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {description ? <Text color="textMuted">{description}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
