import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Photo, type PhotoSource } from './Photo';
import { Text } from './Text';

interface CompactRowProps extends Pick<
  PressableProps,
  'aria-label' | 'accessibilityActions' | 'onAccessibilityAction' | 'testID'
> {
  photo: PhotoSource | null | undefined;
  title: string;
  subtitle?: string;
  /** Rendered outside the pressable area, so that it can be a control. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDimmed?: boolean;
  children?: ReactNode;
}

export function CompactRow({
  photo,
  title,
  subtitle,
  trailing,
  onPress,
  isDimmed = false,
  children,
  ...pressableProps
}: CompactRowProps) {
  return (
    <Card padding="none" className="flex-row items-center">
      <Pressable
        role={onPress && 'button'}
        onPress={onPress && (() => onPress())}
        className={clsx('flex-1 flex-row items-center gap-3 p-3', onPress && 'active:opacity-70')}
        {...pressableProps}
      >
        <Photo
          photo={photo}
          size="thumbnail"
          className={clsx(
            'h-16 w-16 rounded-control min-[360px]:h-[88px] min-[360px]:w-[88px]',
            isDimmed && 'opacity-40',
          )}
        />
        <View className="flex-1 items-start gap-1">
          <Text
            variant="subheading"
            color={isDimmed ? 'textMuted' : 'text'}
            numberOfLines={2}
            className="self-stretch"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text color="textMuted" numberOfLines={2} className="self-stretch">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {onPress && !trailing ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null}
      </Pressable>
      {trailing ? <View className="-ml-2 pr-2">{trailing}</View> : null}
    </Card>
  );
}
