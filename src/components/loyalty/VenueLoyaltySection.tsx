import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { InfoCard } from '@/components/shared/InfoCard';
import { QueryView } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { StatTile } from '@/components/shared/StatTile';
import { Text } from '@/components/shared/Text';
import { useStampCardSettings } from '@/hooks/loyalty/useStampCardSettings';
import { useStampStatistics } from '@/hooks/loyalty/useStampStatistics';
import type { StampStatistics } from '@/lib/api/generated';

import { StampChart } from './StampChart';

/** An owner's stamp statistics, or the way to a first stamp card. */
export function VenueLoyaltySection({ venueId }: { venueId: string }) {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();
  const settingsQuery = useStampCardSettings(venueId);
  const statisticsQuery = useStampStatistics(venueId);

  if (settingsQuery.data?.template === null) {
    return (
      <InfoCard
        icon="ticket-outline"
        title={t('statistics.setUpTitle')}
        subtitle={t('statistics.setUpMessage')}
      >
        <Button
          variant="tinted"
          label={t('statistics.setUp')}
          onPress={() => navigation.navigate('StampCardSettings', { venueId })}
        />
      </InfoCard>
    );
  }

  return (
    <InfoCard
      icon="bar-chart-outline"
      overline={t('statistics.period')}
      title={t('statistics.title')}
    >
      <QueryView
        query={statisticsQuery}
        skeleton={<Skeleton className="h-64 rounded-control" />}
        isEmpty={({ stampCount, redeemedRewardCount }) => stampCount + redeemedRewardCount === 0}
        empty={<Text color="textMuted">{t('statistics.empty')}</Text>}
      >
        {(statistics) => <StatisticsView statistics={statistics} />}
      </QueryView>
    </InfoCard>
  );
}

function StatisticsView({ statistics }: { statistics: StampStatistics }) {
  const { t } = useTranslation('loyalty');
  return (
    <>
      <View className="gap-3">
        <View className="flex-row">
          <StatTile label={t('statistics.stamps')} value={statistics.stampCount} />
        </View>
        <View className="flex-row gap-3">
          <StatTile label={t('statistics.diners')} value={statistics.dinerCount} />
          <StatTile
            label={t('statistics.returningDiners')}
            value={statistics.returningDinerCount}
          />
        </View>
        <View className="flex-row gap-3">
          <StatTile
            tone="accent"
            label={t('statistics.completedCards')}
            value={statistics.completedCardCount}
          />
          <StatTile
            tone="accent"
            label={t('statistics.redeemedRewards')}
            value={statistics.redeemedRewardCount}
          />
        </View>
      </View>
      {statistics.stampCount > 0 && <StampChart days={statistics.days} />}
    </>
  );
}
