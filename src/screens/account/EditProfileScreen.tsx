import { useTranslation } from 'react-i18next';

import { EditProfileForm } from '@/components/account/EditProfileForm';
import { ProfileLoader } from '@/components/account/ProfileLoader';
import { Header } from '@/components/shared/Header';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const header = <Header title={t('edit.title')} />;

  return (
    <ProfileLoader header={header}>
      {(profile) => <EditProfileForm header={header} profile={profile} />}
    </ProfileLoader>
  );
}
