import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/shared/Divider';
import { Timeline, type TimelineStep } from '@/components/shared/Timeline';
import type { SubmittedApplication, VenueVerification } from '@/lib/api/generated';
import { formatDate } from '@/lib/formatters';

type Translate = TFunction<'verification'>;

function listApplicationSteps(
  { submittedAt, openedAt, decision, decidedAt }: SubmittedApplication,
  t: Translate,
) {
  const steps: TimelineStep[] = [
    { title: t('timeline.submitted'), description: formatDate(submittedAt), state: 'done' },
  ];
  if (openedAt) {
    steps.push({
      title: t('timeline.reviewStarted'),
      description: formatDate(openedAt),
      state: decidedAt ? 'done' : 'current',
    });
  } else if (!decidedAt) {
    steps.push({ title: t('timeline.review'), state: 'upcoming' });
  }
  if (decision !== 'pending' && decidedAt) {
    const state = decision === 'approved' ? 'done' : 'failed';
    steps.push({ title: t(`timeline.${decision}`), description: formatDate(decidedAt), state });
  } else {
    steps.push({ title: t('timeline.decision'), state: 'upcoming' });
  }
  return steps;
}

function listSteps(
  { state, application, revocation }: VenueVerification,
  t: Translate,
): TimelineStep[] {
  if (state === 'none') {
    return [
      { title: t('timeline.evidence'), state: 'current' },
      { title: t('timeline.review'), state: 'upcoming' },
      { title: t('timeline.badge'), state: 'upcoming' },
    ];
  }
  const steps = application ? listApplicationSteps(application, t) : [];
  if (revocation) {
    steps.push({
      title: t('timeline.revoked'),
      description: formatDate(revocation.revokedAt),
      state: 'failed',
    });
  }
  return steps;
}

export function VerificationTimeline({ verification }: { verification: VenueVerification }) {
  const { t } = useTranslation('verification');
  const steps = listSteps(verification, t);
  if (steps.length === 0) return null;

  return (
    <>
      <Divider />
      <Timeline steps={steps} />
    </>
  );
}
