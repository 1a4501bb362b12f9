import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { InfoCard } from '@/components/shared/InfoCard';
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
        <View className="gap-3">
          {CATEGORIES.flatMap((category) =>
            FEATURES_BY_CATEGORY[category]
              .filter((feature) => features.includes(feature))
              .map((feature) => (
                <View key={feature} className="flex-row items-center gap-2">
                  <Icon name={CATEGORY_ICONS[category]} size={18} color="primary" />
                  <Text className="flex-1">{t(`common:features.${feature}`)}</Text>
                </View>
              )),
          )}
        </View>
      )}
      {featureNote ? (
        <View className="rounded-control bg-surface-muted p-3">
          <Text color="textSecondary">{featureNote}</Text>
        </View>
      ) : null}
    </InfoCard>
  );
}
