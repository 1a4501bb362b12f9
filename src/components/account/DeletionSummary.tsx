import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { InfoCard } from '@/components/shared/InfoCard';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useStampCardCounts } from '@/hooks/loyalty/useStampCardCounts';

const DELETED_ITEMS = ['profile', 'favourites', 'stampCards', 'teams'] as const;

export function DeletionSummary() {
  const { t } = useTranslation('account');
  const { rewardCount } = useStampCardCounts();

  return (
    <InfoCard
      icon="trash-outline"
      tone="error"
      title={t('deletion.summaryTitle')}
      subtitle={t('deletion.permanent')}
    >
      <View className="gap-2">
        {DELETED_ITEMS.map((name) => (
          <View key={name} className="flex-row gap-2">
            <Icon name="close-circle-outline" color="error" />
            <Text className="flex-1">{t(`deletion.items.${name}`)}</Text>
          </View>
        ))}
      </View>
      {rewardCount > 0 && (
        <Notice icon="gift-outline" message={t('deletion.rewards', { count: rewardCount })} />
      )}
      <Text color="textMuted">{t('deletion.retained')}</Text>
    </InfoCard>
  );
}
