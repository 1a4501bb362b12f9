import { useTranslation } from 'react-i18next';

import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { StampScanner } from '@/components/loyalty/StampScanner';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function ScannerScreen({ route }: RootScreenProps<'Scanner'>) {
  const { t } = useTranslation('loyalty');
  const isSignedIn = useIsSignedIn();

  if (!isSignedIn) return <LoyaltySignInScreen title={t('scanToStamp')} audience="diner" />;
  return <StampScanner venueId={route.params?.venueId} nonce={route.params?.nonce} />;
}
