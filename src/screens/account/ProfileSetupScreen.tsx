import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileLoader } from '@/components/account/ProfileLoader';
import { ProfileSetupForm } from '@/components/account/ProfileSetupForm';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { Header } from '@/components/shared/Header';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import type { RootScreenProps } from '@/lib/routeParams';

/** `useSessionNavigation` opens this screen, and closes it once the profile has a display name. */
export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation(['account', 'auth']);
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  const header = <Header title={t('setup.title')} />;

  // A signed-in user needs a display name, so going back offers to sign out.
  usePreventRemove(useCurrentUser()?.displayName === null, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
    else setIsSignOutDialogOpen(true);
  });

  return (
    <>
      <ProfileLoader header={header}>
        {(profile) => <ProfileSetupForm header={header} profile={profile} />}
      </ProfileLoader>
      <SignOutDialog
        isOpen={isSignOutDialogOpen}
        onClose={() => setIsSignOutDialogOpen(false)}
        message={t('auth:signOut.setupMessage')}
      />
    </>
  );
}
