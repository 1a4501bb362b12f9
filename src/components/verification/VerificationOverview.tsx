import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicArticles } from '@/components/articles/TopicArticles';
import { Notice } from '@/components/shared/Notice';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { VenueVerification } from '@/lib/api/generated';

import { FeedbackCard } from './FeedbackCard';
import { VerificationSummary } from './VerificationSummary';
import { VerificationTimeline } from './VerificationTimeline';

/** The state, the timeline and whatever a reviewer last said. */
export function VerificationOverview({ verification }: { verification: VenueVerification }) {
  const { t } = useTranslation('verification');
  const { application, revocation } = verification;
  const topics = application?.decision === 'rejected' ? application.weakestCategories : [];

  return (
    <View className="gap-3">
      <VerificationSummary verification={verification}>
        <VerificationTimeline verification={verification} />
      </VerificationSummary>
      {revocation && (
        <Notice tone="error" title={t('feedback.revocationTitle')} message={revocation.reason} />
      )}
      {!revocation && application?.decidedAt ? <FeedbackCard application={application} /> : null}
      {topics.length > 0 && (
        <>
          <SectionHeader
            title={t('feedback.guidesTitle')}
            description={t('feedback.guidesDescription')}
          />
          <TopicArticles topics={topics} />
        </>
      )}
    </View>
  );
}
