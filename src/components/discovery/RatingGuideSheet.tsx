import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { RubricList } from '@/components/shared/RubricList';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/components/shared/Text';
import { CATEGORIES, CATEGORY_ICONS } from '@/lib/venueAttributes';

interface RatingGuideSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RatingGuideSheet({ isOpen, onClose }: RatingGuideSheetProps) {
  const { t } = useTranslation(['discovery', 'common']);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rating.guideTitle')}
      description={t('rating.guideDescription')}
    >
      <Notice tone="neutral" icon="document-text-outline" message={t('rating.guideEvidence')} />
      <View className="gap-3">
        <Text role="heading" variant="subheading">
          {t('rating.guideScores')}
        </Text>
        <RubricList />
      </View>
      <View>
        <Text role="heading" variant="subheading">
          {t('rating.guideCategories')}
        </Text>
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`common:categories.${category}`)}
            subtitle={t(`common:categoryDescriptions.${category}`)}
          />
        ))}
      </View>
    </Sheet>
  );
}
