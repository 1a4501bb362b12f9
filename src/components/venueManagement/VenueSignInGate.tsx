import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Header } from '@/components/shared/Header';
import { Screen } from '@/components/shared/Screen';
import { useIsSignedIn } from '@/stores/session';

interface VenueSignInGateProps {
  title: string;
  /** Keeps a form and its unsaved input when the session expires. */
  shouldStayMounted?: boolean;
  children: ReactNode;
}

/** Renders a venue tool for a signed-in user, and a sign-in screen for anyone else. */
export function VenueSignInGate({
  title,
  shouldStayMounted = false,
  children,
}: VenueSignInGateProps) {
  const { t } = useTranslation('venueManagement');
  const isSignedIn = useIsSignedIn();
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);
  if (isSignedIn && !wasSignedIn) setWasSignedIn(true);

  if (isSignedIn || (shouldStayMounted && wasSignedIn)) return children;

  return (
    <Screen header={<Header title={title} />}>
      <SignInPrompt
        icon="storefront-outline"
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
    </Screen>
  );
}
