import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps extends Pick<ViewProps, 'aria-label' | 'testID'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'link';
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  role = 'button',
  ...viewProps
}: ListRowProps) {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2.5">
      {icon && <IconTile icon={icon} tone={tone} size="small" />}
      <View className="flex-1">
        <Text variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={role === 'link' ? 1 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && (
          <Icon
            name={role === 'link' ? 'open-outline' : 'chevron-forward'}
            size={18}
            color="textMuted"
          />
        ))}
    </View>
  );

  if (!onPress) return <View {...viewProps}>{content}</View>;

  return (
    <Pressable role={role} onPress={() => onPress()} className="active:opacity-70" {...viewProps}>
      {content}
    </Pressable>
  );
}
