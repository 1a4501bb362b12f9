import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { countActiveFilters, WIDE_RADIUS_KM, type VenueSearch } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

interface NoVenuesStateProps {
  search: VenueSearch;
  onChangeArea: () => void;
}

export function NoVenuesState({
  search: { radiusKm, filters, nameQuery },
  onChangeArea,
}: NoVenuesStateProps) {
  const { t } = useTranslation('discovery');
  const clearFilters = useDiscoverStore((state) => state.clearFilters);
  const widenRadius = useDiscoverStore((state) => state.widenRadius);

  const canWiden = radiusKm < WIDE_RADIUS_KM;
  const widenAction = {
    label: t('results.widen', { radiusKm: WIDE_RADIUS_KM }),
    onPress: widenRadius,
  };
  const changeAreaAction = { label: t('empty.changeArea'), onPress: onChangeArea };

  if (countActiveFilters(filters) > 0 || nameQuery) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage', { radiusKm })}
        action={{ label: t('empty.clearFilters'), onPress: clearFilters }}
        secondaryAction={canWiden ? widenAction : changeAreaAction}
      />
    );
  }

  return (
    <EmptyState
      icon="compass-outline"
      title={t('empty.title', { radiusKm })}
      message={canWiden ? t('empty.widenMessage') : t('empty.changeAreaMessage')}
      action={canWiden ? widenAction : changeAreaAction}
      secondaryAction={canWiden ? changeAreaAction : undefined}
    />
  );
}
