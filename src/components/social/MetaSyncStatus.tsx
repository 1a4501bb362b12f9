import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { MetaConnectionDetail, SyncState } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/formatters';
import type { Tone } from '@/theme/tones';

const TONES: Record<SyncState, Tone> = { ok: 'primary', pending: 'accent', failed: 'error' };

interface MetaSyncStatusProps {
  connection: MetaConnectionDetail;
}

export function MetaSyncStatus({ connection: { syncState, lastSyncAt } }: MetaSyncStatusProps) {
  const { t } = useTranslation('social');

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <StatusPill label={t(`connection.states.${syncState}`)} tone={TONES[syncState]} hasDot />
      <Text color="textMuted">
        {lastSyncAt
          ? t('connection.lastSync', { time: formatRelativeTime(lastSyncAt) })
          : t('connection.neverSynced')}
      </Text>
    </View>
  );
}
