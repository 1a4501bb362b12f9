import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { InfoCard } from '@/components/shared/InfoCard';
import { Skeleton } from '@/components/shared/Skeleton';
import { useVenueVerification } from '@/hooks/verification/useVenueVerification';
import type { VenueVerification } from '@/lib/api/generated';

import { VerificationSummary } from './VerificationSummary';

function getCardAction(verification: VenueVerification | undefined) {
  if (!verification || verification.submissionBlocker) return 'view';
  if (verification.draft) return 'continue';
  return verification.state === 'verified' ? 'renew' : 'start';
}

export function VerificationStatusCard({ venueId }: { venueId: string }) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const { data: verification, isLoading } = useVenueVerification(venueId);
  if (isLoading) return <Skeleton className="h-48 rounded-card" />;

  const button = (
    <Button
      label={t(`cardAction.${getCardAction(verification)}`)}
      variant="tinted"
      size="small"
      onPress={() => navigation.navigate('Verification', { venueId })}
    />
  );

  // Without data, the Verification screen explains the failure and offers a retry.
  if (!verification) {
    return (
      <InfoCard icon="leaf-outline" title={t('title')}>
        {button}
      </InfoCard>
    );
  }
  return (
    <VerificationSummary verification={verification} overline={t('title')}>
      {button}
    </VerificationSummary>
  );
}
