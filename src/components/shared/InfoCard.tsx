import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface InfoCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  overline?: string;
  subtitle?: string;
  trailing?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function InfoCard({
  icon,
  tone,
  title,
  overline,
  subtitle,
  trailing,
  className,
  children,
}: InfoCardProps) {
  return (
    <Card className={clsx('gap-4', className)}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          {overline ? (
            <Text variant="overline" color="textMuted">
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
