import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';
import type { MapViewProps } from '@/services/types';
import { spacing } from '@/theme/dimensions';

/** The `MapView` of a build without a Google Maps key: the pins as a plain list. */
export function PinListView({
  pins,
  variant,
  selectedPinId,
  onPinPress,
  insets,
  style,
}: MapViewProps) {
  if (variant === 'snippet') {
    return (
      <View className="items-center justify-center gap-2 bg-surface-muted p-4" style={style}>
        <IconTile icon="location" />
        <Text variant="label" numberOfLines={1}>
          {pins[0]?.title}
        </Text>
      </View>
    );
  }

  return (
    <View className="bg-surface-muted" style={style}>
      <ScrollView
        contentContainerStyle={{
          gap: spacing[2],
          paddingHorizontal: spacing[4],
          paddingTop: spacing[4] + (insets?.top ?? 0),
          paddingBottom: spacing[4] + (insets?.bottom ?? 0),
        }}
      >
        {pins.map((pin) => {
          const isSelected = pin.id === selectedPinId;
          return (
            <Pressable
              key={pin.id}
              role="button"
              aria-label={pin.title}
              onPress={() => onPinPress?.(pin.id)}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 rounded-control px-4 py-2 active:opacity-70',
                isSelected ? 'bg-primary' : 'bg-surface',
              )}
            >
              <Icon name="location" color={isSelected ? 'onPrimary' : 'primary'} />
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                className="flex-1"
              >
                {pin.title}
              </Text>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'primary'}>
                {pin.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
