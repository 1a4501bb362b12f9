import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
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
  const { nameQuery, setNameQuery, view, setView } = useDiscoverStore();
  const otherView = view === 'list' ? 'map' : 'list';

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
          <View className="flex-row gap-2 px-4">
            <SearchField
              label={t('searchLabel')}
              placeholder={t('searchPlaceholder')}
              value={nameQuery}
              onChangeText={setNameQuery}
              className="flex-1"
            />
            <Button
              variant="neutral"
              size="small"
              icon={otherView === 'map' ? 'map-outline' : 'list'}
              label={t(`view.${otherView}`)}
              onPress={() => setView(otherView)}
              className="min-w-[84px]"
            />
          </View>
          <FilterBar />
        </>
      )}
    </HeaderContainer>
  );
}
