import { useTranslation } from 'react-i18next';

import { DeleteAccountForm } from '@/components/account/DeleteAccountForm';
import { ProfileLoader } from '@/components/account/ProfileLoader';
import { Header } from '@/components/shared/Header';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const header = <Header title={t('deletion.title')} />;

  return (
    <ProfileLoader header={header}>
      {({ email }) => <DeleteAccountForm header={header} email={email} />}
    </ProfileLoader>
  );
}
