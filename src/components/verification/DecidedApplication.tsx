import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import type { ApplicationReview } from '@/lib/api/generated';
import { formatDate } from '@/lib/formatters';

import { ApplicantSummary } from './ApplicantSummary';
import { EvidenceCard } from './EvidenceCard';
import { FeedbackCard } from './FeedbackCard';

export function DecidedApplication({ review }: { review: ApplicationReview }) {
  const { t } = useTranslation('verification');
  const { decision, decidedAt, categories } = review.application;

  return (
    <>
      {decision !== 'pending' && decidedAt ? (
        <Notice
          tone={decision === 'approved' ? 'primary' : 'error'}
          message={t(`review.alreadyDecided.${decision}`, { date: formatDate(decidedAt) })}
        />
      ) : null}
      <ApplicantSummary review={review} />
      <FeedbackCard application={review.application} />
      {categories.map((evidence) => (
        <EvidenceCard key={evidence.key} evidence={evidence} />
      ))}
    </>
  );
}
