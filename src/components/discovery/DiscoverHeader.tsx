import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderContainer } from '@/components/shared/HeaderContainer';
import { LogoMark } from '@/components/shared/LogoMark';
import { SearchField } from '@/components/shared/SearchField';
import { Text } from '@/components/shared/Text';
import type { SearchArea } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

import { AreaChip } from './AreaChip';
import { FilterBar } from './FilterBar';

interface DiscoverHeaderProps {
  area: SearchArea | null;
  isLocating: boolean;
  onAreaPress: () => void;
}

export function DiscoverHeader({ area, isLocating, onAreaPress }: DiscoverHeaderProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const nameQuery = useDiscoverStore((state) => state.nameQuery);
  const setNameQuery = useDiscoverStore((state) => state.setNameQuery);

  return (
    <HeaderContainer>
      <View className="min-h-14 flex-row items-center justify-between gap-3 pl-3 pr-4">
        <View className="flex-row items-center gap-0.5">
          <LogoMark size={32} />
          <Text role="heading" variant="title" color="primary" maxFontSizeMultiplier={1.2}>
            {t('common:appName')}
          </Text>
        </View>
        <AreaChip area={area} isLocating={isLocating} onPress={onAreaPress} />
      </View>
      {(area !== null || isLocating) && (
        <>
          <SearchField
            label={t('searchLabel')}
            value={nameQuery}
            onChangeText={setNameQuery}
            className="mx-4"
          />
          <FilterBar />
        </>
      )}
    </HeaderContainer>
  );
}
