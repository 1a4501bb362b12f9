import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { FormScreen } from '@/components/shared/FormScreen';
import { Text } from '@/components/shared/Text';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import type { UserProfile } from '@/lib/api/generated';

import { ProfileFields } from './ProfileFields';

interface ProfileSetupFormProps {
  header: ReactNode;
  profile: UserProfile;
}

export function ProfileSetupForm({ header, profile }: ProfileSetupFormProps) {
  const { t } = useTranslation(['account', 'common']);
  const { control, uploads, isSaving, saveProfile } = useProfileForm(profile);

  return (
    <FormScreen
      header={header}
      actions={
        <Button
          label={t('common:actions.continue')}
          isLoading={isSaving}
          onPress={saveProfile}
          className="flex-1"
        />
      }
    >
      <Text role="heading" variant="title" className="text-center">
        {t('setup.introduction')}
      </Text>
      <ProfileFields control={control} uploads={uploads} />
    </FormScreen>
  );
}
