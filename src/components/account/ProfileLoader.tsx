import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useProfileQuery } from '@/hooks/auth/useCurrentUser';
import type { UserProfile } from '@/lib/api/generated';
import { useIsSignedIn } from '@/stores/session';

interface ProfileLoaderProps {
  header: ReactNode;
  /** Renders the whole screen. It stays mounted when the session expires, so a form keeps its values. */
  children: (profile: UserProfile) => ReactNode;
}

/** Shows the signed-out, loading, offline and error states of a screen that needs the profile. */
export function ProfileLoader({ header, children }: ProfileLoaderProps) {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const query = useProfileQuery();

  if (isSignedIn || query.data) {
    return (
      <QueryScreen header={header} query={query}>
        {children}
      </QueryScreen>
    );
  }

  return (
    <ScrollScreen header={header}>
      <SignInPrompt
        icon="person-outline"
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
    </ScrollScreen>
  );
}
