import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';

import { DownloadDataRow } from './DownloadDataRow';

interface AccountLinksProps {
  email: string;
}

export function AccountLinks({ email }: AccountLinksProps) {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="create-outline"
          tone="neutral"
          title={t('edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <DownloadDataRow />
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('auth:signOut.action')}
          subtitle={email}
          onPress={() => setIsSignOutDialogOpen(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutDialog
        isOpen={isSignOutDialogOpen}
        onClose={() => setIsSignOutDialogOpen(false)}
        message={t('auth:signOut.message')}
      />
    </>
  );
}
