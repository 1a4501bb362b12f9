import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationAutocomplete } from '@/components/geocoding/LocationAutocomplete';
import { AvatarPicker } from '@/components/photos/AvatarPicker';
import { FormTextField } from '@/components/shared/FormTextField';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileFormValues } from '@/lib/profileForm';

interface ProfileFieldsProps {
  control: Control<ProfileFormValues>;
  uploads: PhotoUploads;
}

export function ProfileFields({ control, uploads }: ProfileFieldsProps) {
  const { t } = useTranslation('account');
  const displayName = useWatch({ control, name: 'displayName' });
  const postcode = useController({ control, name: 'homePostcode' });

  return (
    <>
      <AvatarPicker uploads={uploads} name={displayName} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('form.name')}
        hint={t('form.nameHint')}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <LocationAutocomplete
        label={t('form.postcode')}
        hint={t('form.postcodeHint')}
        placeholder={t('form.postcodePlaceholder')}
        kinds={['postcode']}
        autoComplete="postal-code"
        value={postcode.field.value}
        error={postcode.fieldState.error?.message}
        onChangeText={postcode.field.onChange}
        onSelect={({ label }) => postcode.field.onChange(label)}
      />
    </>
  );
}
