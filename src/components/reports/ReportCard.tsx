import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { OpenReport, ReportAction } from '@/lib/api/generated';
import { formatRelativeTime } from '@/lib/formatters';

import { ModeratedVenueHeader } from './ModeratedVenueHeader';

function listActions({ venue, isHiddenByReviewer }: OpenReport): ReportAction[] {
  const actions: ReportAction[] = ['dismiss'];
  if (!isHiddenByReviewer) actions.push('hide');
  if (venue.verifiedUntil) actions.push('revoke');
  return actions;
}

interface ReportCardProps {
  report: OpenReport;
  onAction: (action: ReportAction) => void;
}

export function ReportCard({ report, onAction }: ReportCardProps) {
  const { t } = useTranslation('reports');
  const { venue, postcode, previousName, previousPostcode } = report;
  const description = [
    report.details,
    previousName &&
      previousName !== venue.name &&
      t('queue.nameChange', { previous: previousName, current: venue.name }),
    previousPostcode &&
      previousPostcode !== postcode &&
      t('queue.postcodeChange', { previous: previousPostcode, current: postcode }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card className="gap-3">
      <ModeratedVenueHeader
        venue={venue}
        postcode={postcode}
        timeText={formatRelativeTime(report.createdAt)}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill tone="accent" icon="flag-outline" label={t(`reasons.${report.reason}`)} />
        <RatingBadge rating={venue.rating} verifiedUntil={venue.verifiedUntil} />
        {report.isHiddenByReviewer && (
          <StatusPill icon="eye-off-outline" label={t('queue.hidden')} />
        )}
      </View>
      {description ? (
        <Text color="textSecondary" selectable>
          {description}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {listActions(report).map((action) => (
          <Button
            key={action}
            label={t(`actions.${action}.button`)}
            variant={action === 'dismiss' ? 'neutral' : 'destructive'}
            size="small"
            className="grow"
            onPress={() => onAction(action)}
          />
        ))}
      </View>
    </Card>
  );
}
