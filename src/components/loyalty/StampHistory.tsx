import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList } from '@/components/shared/DividedList';
import { InfoCard } from '@/components/shared/InfoCard';
import { ListRow } from '@/components/shared/ListRow';
import type { StampCardDetail } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/formatters';

export function StampHistory({ card }: { card: StampCardDetail }) {
  const { t } = useTranslation('loyalty');
  const stampEntries = card.history.map(({ createdAt }, index) => ({
    title: t('detail.stampNumber', { number: index + 1 }),
    time: createdAt,
  }));
  const redemptionEntries = card.redeemedAt
    ? [{ title: t('detail.rewardClaimed'), time: card.redeemedAt }]
    : [];
  const entries = [...stampEntries, ...redemptionEntries].reverse();

  return (
    <InfoCard icon="time-outline" title={t('detail.history')}>
      <View className="-my-2">
        <DividedList>
          {entries.map(({ title, time }) => (
            <ListRow key={title} title={title} value={formatDateTime(time)} />
          ))}
        </DividedList>
      </View>
    </InfoCard>
  );
}
