import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import type { VenueSort, VenueType } from '@/lib/api/generated';
import { formatRating } from '@/lib/formatters';
import { VENUE_TYPE_ICONS, VENUE_TYPES } from '@/lib/venueAttributes';
import { countActiveFilters, type Diet } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

import { OptionChip } from './OptionChip';

const MIN_RATINGS = [3, 3.5, 4, 4.5];

export function FilterBar() {
  const { t } = useTranslation(['discovery', 'common']);
  const { filters, sort, updateFilters, setSort, clearFilters } = useDiscoverStore();
  const filterCount = countActiveFilters(filters);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4 py-1.5"
    >
      {/* It comes first, because an active filter can be scrolled out of view. */}
      {filterCount > 0 && (
        <Chip
          role="button"
          label={t('filters.clearShort', { filterCount })}
          aria-label={t('filters.clear', { count: filterCount })}
          isSelected={false}
          onPress={clearFilters}
        />
      )}
      <Chip
        label={t('filters.verifiedOnly')}
        icon="leaf-outline"
        isSelected={filters.verifiedOnly === true}
        onPress={() => updateFilters({ verifiedOnly: filters.verifiedOnly ? undefined : true })}
      />
      <Chip
        label={t('filters.openNow')}
        isSelected={filters.openNow === true}
        onPress={() => updateFilters({ openNow: filters.openNow ? undefined : true })}
      />
      <OptionChip<VenueType | undefined>
        label={t('filters.type')}
        value={filters.type}
        onChange={(type) => updateFilters({ type })}
        options={[
          { value: undefined, label: t('filters.anyType'), icon: 'apps-outline' },
          ...VENUE_TYPES.map((type) => ({
            value: type,
            label: t(`common:venueTypes.${type}`),
            icon: VENUE_TYPE_ICONS[type],
          })),
        ]}
      />
      <OptionChip<number | undefined>
        label={t('filters.rating')}
        description={t('filters.ratingDescription')}
        value={filters.minRating}
        onChange={(minRating) => updateFilters({ minRating })}
        options={[
          { value: undefined, label: t('filters.anyRating') },
          ...MIN_RATINGS.map((rating) => ({
            value: rating,
            label: t('filters.minRating', { rating: formatRating(rating) }),
          })),
        ]}
      />
      <OptionChip<Diet | undefined>
        label={t('filters.diet')}
        description={t('filters.dietDescription')}
        value={filters.diet}
        onChange={(diet) => updateFilters({ diet })}
        options={[
          { value: undefined, label: t('filters.anyDiet') },
          { value: 'vegetarian', label: t('filters.vegetarian') },
          { value: 'vegan', label: t('filters.vegan') },
        ]}
      />
      <OptionChip<VenueSort>
        label={t('filters.sort')}
        icon="swap-vertical"
        value={sort}
        onChange={setSort}
        options={[
          { value: 'distance', label: t('filters.nearest') },
          { value: 'relevance', label: t('filters.verifiedFirst') },
        ]}
      />
    </ScrollView>
  );
}
