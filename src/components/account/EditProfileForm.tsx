import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import {
  DiscardChangesGuard,
  type DiscardChangesGuardHandle,
} from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import type { UserProfile } from '@/lib/api/generated';
import { showSuccessToast } from '@/lib/toast';

import { ProfileFields } from './ProfileFields';

interface EditProfileFormProps {
  header: ReactNode;
  profile: UserProfile;
}

export function EditProfileForm({ header, profile }: EditProfileFormProps) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const guardRef = useRef<DiscardChangesGuardHandle>(null);
  const { control, uploads, hasChanges, isSaving, saveProfile } = useProfileForm(profile);

  const saveAndClose = () =>
    saveProfile(() => {
      showSuccessToast(t('edit.saved'));
      guardRef.current?.allowLeaving();
      navigation.goBack();
    });

  return (
    <FormScreen
      header={header}
      actions={
        <Button
          label={t('common:actions.save')}
          isLoading={isSaving}
          onPress={saveAndClose}
          className="flex-1"
        />
      }
    >
      <ProfileFields control={control} uploads={uploads} />
      <ListGroup>
        <ListRow
          icon="mail-outline"
          tone="neutral"
          title={t('edit.email')}
          subtitle={profile.email}
        />
      </ListGroup>
      <DiscardChangesGuard ref={guardRef} hasChanges={hasChanges} />
    </FormScreen>
  );
}
