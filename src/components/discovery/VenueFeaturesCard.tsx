import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoCard } from '@/components/shared/InfoCard';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { VenueDetail } from '@/lib/api/generated';
import { CATEGORIES, CATEGORY_ICONS, FEATURES_BY_CATEGORY } from '@/lib/venueAttributes';

export function VenueFeaturesCard({ venue: { features, featureNote } }: { venue: VenueDetail }) {
  const { t } = useTranslation(['discovery', 'common']);
  if (features.length === 0 && !featureNote) return null;

  return (
    <InfoCard
      icon="earth-outline"
      title={t('detail.featuresTitle')}
      subtitle={t('detail.statedByVenue')}
    >
      {features.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {CATEGORIES.flatMap((category) =>
            FEATURES_BY_CATEGORY[category]
              .filter((feature) => features.includes(feature))
              .map((feature) => (
                <StatusPill
                  key={feature}
                  icon={CATEGORY_ICONS[category]}
                  label={t(`common:features.${feature}`)}
                />
              )),
          )}
        </View>
      )}
      {featureNote ? <Text color="textSecondary">{featureNote}</Text> : null}
    </InfoCard>
  );
}
