import { useTranslation } from 'react-i18next';

import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { DecidedApplication } from '@/components/verification/DecidedApplication';
import { DecisionForm } from '@/components/verification/DecisionForm';
import { ReviewerSignInGate } from '@/components/verification/ReviewerSignInGate';
import { useApplicationReview } from '@/hooks/verification/useApplicationReview';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function ApplicationReviewScreen({ route }: RootScreenProps<'ApplicationReview'>) {
  const { t } = useTranslation('verification');
  const isSignedIn = useIsSignedIn();
  const query = useApplicationReview(route.params.applicationId);
  const header = <Header title={t('review.title')} subtitle={query.data?.venue.name} />;

  if (isSignedIn && query.data?.application.decision === 'pending') {
    return <DecisionForm key={query.data.application.id} header={header} review={query.data} />;
  }
  return (
    <ScrollScreen header={header}>
      <ReviewerSignInGate>
        <QueryView query={query} skeleton={<SkeletonList variant="form" />}>
          {(review) => <DecidedApplication review={review} />}
        </QueryView>
      </ReviewerSignInGate>
    </ScrollScreen>
  );
}
