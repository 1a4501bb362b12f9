import { useTranslation } from 'react-i18next';

import { CategoryScores } from '@/components/shared/CategoryScores';
import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';
import type { SubmittedApplication } from '@/lib/api/generated';
import { collectScores, summarizeScores } from '@/lib/verificationScores';

export function FeedbackCard({ application }: { application: SubmittedApplication }) {
  const { t } = useTranslation('verification');
  const scores = collectScores(application.categories);

  return (
    <InfoCard icon="chatbubble-ellipses-outline" title={t('feedback.title')}>
      {application.comment ? <Text color="textSecondary">{application.comment}</Text> : null}
      {summarizeScores(scores).scoredCount > 0 && <CategoryScores scores={scores} />}
    </InfoCard>
  );
}
