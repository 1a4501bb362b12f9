import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/auth/SignInGate';
import { Header } from '@/components/shared/Header';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { ApplicationForm } from '@/components/verification/ApplicationForm';
import { EvidenceCard } from '@/components/verification/EvidenceCard';
import { VerificationOverview } from '@/components/verification/VerificationOverview';
import { useVenueVerification } from '@/hooks/verification/useVenueVerification';
import type { RootScreenProps } from '@/lib/routeParams';
import { canEditDraft } from '@/lib/verificationStatus';

export function VerificationScreen({ route }: RootScreenProps<'Verification'>) {
  const { t } = useTranslation('verification');
  const { venueId } = route.params;
  const query = useVenueVerification(venueId);
  const header = <Header title={t('title')} subtitle={query.data?.venueName} />;

  return (
    <SignInGate
      title={t('title')}
      prompt={{ icon: 'leaf-outline', title: t('signIn.title'), message: t('signIn.message') }}
      shouldStayMounted
    >
      <QueryScreen header={header} query={query}>
        {(verification) =>
          canEditDraft(verification) ? (
            <ApplicationForm header={header} venueId={venueId} verification={verification} />
          ) : (
            <ScrollScreen header={header} onRefresh={query.refetch}>
              <VerificationOverview verification={verification} />
              {verification.application && <SectionHeader title={t('evidence.title')} />}
              {verification.application?.categories.map((evidence) => (
                <EvidenceCard key={evidence.key} evidence={evidence} />
              ))}
            </ScrollScreen>
          )
        }
      </QueryScreen>
    </SignInGate>
  );
}
