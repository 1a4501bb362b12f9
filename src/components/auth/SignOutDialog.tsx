import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { Notice } from '@/components/shared/Notice';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { selectChanges, usePendingFavouritesStore } from '@/stores/pendingFavourites';

interface SignOutDialogProps {
  isOpen: boolean;
  onClose: () => void;
  message: string;
}

export function SignOutDialog(props: SignOutDialogProps) {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const unsyncedCount = usePendingFavouritesStore(selectChanges).length;

  const confirmSignOut = () => {
    props.onClose();
    signOut();
  };

  return (
    <Dialog
      {...props}
      icon="log-out-outline"
      title={t('signOut.title')}
      confirmLabel={t('signOut.action')}
      onConfirm={confirmSignOut}
    >
      {unsyncedCount > 0 && <Notice message={t('signOut.unsynced', { count: unsyncedCount })} />}
    </Dialog>
  );
}
