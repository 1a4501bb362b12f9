import { useTranslation } from 'react-i18next';

import { Header } from '@/components/shared/Header';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { DecidedApplication } from '@/components/verification/DecidedApplication';
import { DecisionForm } from '@/components/verification/DecisionForm';
import { ReviewerSignInGate } from '@/components/verification/ReviewerSignInGate';
import { useApplicationReview } from '@/hooks/verification/useApplicationReview';
import type { RootScreenProps } from '@/lib/routeParams';

export function ApplicationReviewScreen({ route }: RootScreenProps<'ApplicationReview'>) {
  const { t } = useTranslation('verification');
  const query = useApplicationReview(route.params.applicationId);
  const header = <Header title={t('review.title')} subtitle={query.data?.venue.name} />;

  return (
    <ReviewerSignInGate title={t('review.title')} shouldStayMounted>
      <QueryScreen header={header} query={query}>
        {(review) =>
          review.application.decision === 'pending' ? (
            <DecisionForm key={review.application.id} header={header} review={review} />
          ) : (
            <ScrollScreen header={header}>
              <DecidedApplication review={review} />
            </ScrollScreen>
          )
        }
      </QueryScreen>
    </ReviewerSignInGate>
  );
}
