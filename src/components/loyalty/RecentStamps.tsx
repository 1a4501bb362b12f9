import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { useRecentStamps } from '@/hooks/loyalty/useRecentStamps';
import type { RecentStamp } from '@/lib/api/generated';
import { formatTime } from '@/lib/formatters';

export function RecentStamps({ venueId }: { venueId: string }) {
  const { t } = useTranslation('loyalty');
  const stamps = useRecentStamps(venueId);

  return (
    <View aria-live="polite">
      {stamps.length === 0 ? (
        <Text color="textMuted" className="py-2 text-center">
          {t('counter.noStampsYet')}
        </Text>
      ) : (
        <ListGroup>
          {stamps.map((stamp) => (
            <RecentStampRow key={stamp.id} stamp={stamp} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

function RecentStampRow({ stamp }: { stamp: RecentStamp }) {
  const { t } = useTranslation('loyalty');
  const { dinerName, stamps, stampsRequired, createdAt } = stamp;
  const isComplete = stamps === stampsRequired;

  return (
    <ListRow
      icon={isComplete ? 'gift' : 'checkmark-circle'}
      tone={isComplete ? 'accent' : 'primary'}
      title={dinerName ?? t('counter.unnamedDiner')}
      subtitle={
        isComplete
          ? t('counter.completedCard')
          : t('counter.stampNumber', { stamps, stampsRequired })
      }
      value={formatTime(createdAt)}
    />
  );
}
