import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CompactRow } from '@/components/shared/CompactRow';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import type { ApplicationReview } from '@/lib/api/generated';
import { formatDate, formatRating, formatRelativeTime } from '@/lib/formatters';

export function ApplicantSummary({ review }: { review: ApplicationReview }) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const { venue, application, previousDecision } = review;

  return (
    <>
      <CompactRow
        photo={venue.coverPhoto}
        title={venue.name}
        subtitle={venue.addressLine ?? undefined}
        onPress={
          venue.isAvailable
            ? () => navigation.navigate('VenueDetail', { venueId: venue.id })
            : undefined
        }
      >
        <Text color="textMuted">{venue.postcode}</Text>
        <Text variant="caption" color="textMuted">
          {t('queue.waitingFor', { time: formatRelativeTime(application.submittedAt) })}
        </Text>
      </CompactRow>
      {previousDecision && (
        <Notice
          tone={previousDecision.decision === 'approved' ? 'primary' : 'accent'}
          icon="time-outline"
          title={t(`review.previous.${previousDecision.decision}`, {
            date: formatDate(previousDecision.decidedAt),
            rating: previousDecision.rating === null ? '' : formatRating(previousDecision.rating),
          })}
          message={previousDecision.comment ?? t('review.previous.noComment')}
        />
      )}
      {venue.featureNote ? (
        <Notice tone="neutral" title={t('review.featureNoteTitle')} message={venue.featureNote} />
      ) : null}
    </>
  );
}
