import { useTranslation } from 'react-i18next';

import { SignInGate, type SignInGateProps } from '@/components/auth/SignInGate';

export function VenueSignInGate(props: Omit<SignInGateProps, 'prompt'>) {
  const { t } = useTranslation('venueManagement');
  return (
    <SignInGate
      {...props}
      prompt={{
        icon: 'storefront-outline',
        title: t('signIn.title'),
        message: t('signIn.message'),
      }}
    />
  );
}
