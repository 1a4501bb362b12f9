import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { SearchArea } from '@/lib/venueSearch';

interface AreaChipProps {
  area: SearchArea | null;
  isLocating: boolean;
  onPress: () => void;
}

export function AreaChip({ area, isLocating, onPress }: AreaChipProps) {
  const { t } = useTranslation('discovery');
  const getLabel = () => {
    if (area) return area.kind === 'named' ? area.label : t('area.device');
    return isLocating ? t('area.locating') : t('area.none');
  };

  return (
    <Pressable
      role="button"
      aria-label={t('area.chipLabel', { area: getLabel() })}
      onPress={onPress}
      className="shrink py-1 active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-primary-container px-3">
        <Icon
          name={area?.kind === 'device' ? 'navigate' : 'location'}
          size={15}
          color="onPrimaryContainer"
        />
        <Text variant="label" color="onPrimaryContainer" numberOfLines={1} className="shrink">
          {getLabel()}
        </Text>
        <Icon name="chevron-down" size={14} color="onPrimaryContainer" />
      </View>
    </Pressable>
  );
}
