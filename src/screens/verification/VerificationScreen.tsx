import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { ApplicationForm } from '@/components/verification/ApplicationForm';
import { EvidenceCard } from '@/components/verification/EvidenceCard';
import { VerificationOverview } from '@/components/verification/VerificationOverview';
import { useVenueVerification } from '@/hooks/verification/useVenueVerification';
import type { RootScreenProps } from '@/lib/routeParams';
import { canEditDraft } from '@/lib/verificationStatus';
import { useIsSignedIn } from '@/stores/session';

export function VerificationScreen({ route }: RootScreenProps<'Verification'>) {
  const { t } = useTranslation('verification');
  const { venueId } = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useVenueVerification(venueId);
  const header = <Header title={t('title')} subtitle={query.data?.venueName} />;

  if (!isSignedIn) {
    return (
      <ScrollScreen header={header}>
        <SignInPrompt icon="leaf-outline" title={t('signIn.title')} message={t('signIn.message')} />
      </ScrollScreen>
    );
  }
  if (query.data && canEditDraft(query.data)) {
    return <ApplicationForm header={header} venueId={venueId} verification={query.data} />;
  }
  return (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList variant="form" />}>
        {(verification) => (
          <>
            <VerificationOverview verification={verification} />
            {verification.application && <SectionHeader title={t('evidence.title')} />}
            {verification.application?.categories.map((evidence) => (
              <EvidenceCard key={evidence.key} evidence={evidence} />
            ))}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
