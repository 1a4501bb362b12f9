import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactRow } from '@/components/shared/CompactRow';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { QueuedApplication } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/formatters';

export function ApplicationRow({ application }: { application: QueuedApplication }) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const { id, venue, postcode, state, submittedAt, photoCount } = application;

  return (
    <CompactRow
      photo={venue.coverPhoto}
      title={venue.name}
      subtitle={postcode ?? undefined}
      onPress={() => navigation.navigate('ApplicationReview', { applicationId: id })}
    >
      <View className="flex-row flex-wrap gap-1.5 self-stretch">
        <StatusPill hasDot tone="accent" label={t(`status.${state}`)} />
        {venue.verifiedUntil ? <StatusPill tone="primary" label={t('queue.renewal')} /> : null}
      </View>
      <Text variant="caption" color="textMuted">
        {`${t('queue.waitingFor', { time: formatRelativeTime(submittedAt) })} · ${t('queue.photoCount', { count: photoCount })}`}
      </Text>
    </CompactRow>
  );
}
