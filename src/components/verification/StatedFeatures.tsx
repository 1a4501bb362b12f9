import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/Text';
import type { SustainabilityCategory, VenueFeature } from '@/lib/api/generated';
import { FEATURES_BY_CATEGORY } from '@/lib/venueAttributes';

interface StatedFeaturesProps {
  category: SustainabilityCategory;
  features: VenueFeature[];
}

/** The public claims that the evidence in `category` should support. */
export function StatedFeatures({ category, features }: StatedFeaturesProps) {
  const { t } = useTranslation(['verification', 'common']);
  const labels = FEATURES_BY_CATEGORY[category]
    .filter((feature) => features.includes(feature))
    .map((feature) => t(`common:features.${feature}`));
  if (labels.length === 0) return null;

  return (
    <Text variant="caption" color="textMuted">
      {t('review.statedFeatures', { features: labels.join(' · ') })}
    </Text>
  );
}
