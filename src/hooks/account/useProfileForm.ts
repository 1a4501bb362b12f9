import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import type { UserProfile } from '@/lib/api/generated';
import {
  getProfileQueryKey,
  updateProfileMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { confirmUploadsFinished } from '@/lib/photoUploads';
import { profileFormSchema, toProfileFormValues, toProfileUpdate } from '@/lib/profileForm';

export function useProfileForm(profile: UserProfile) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: toProfileFormValues(profile),
  });
  const { field: photosField } = useController({ control: form.control, name: 'photos' });
  const uploads = usePhotoUploads({
    purpose: 'profile',
    maxCount: 1,
    photos: photosField.value,
    onChange: photosField.onChange,
  });

  const mutation = useMutation({
    ...updateProfileMutation(),
    onSuccess: async (savedProfile) => {
      // A refetch that started before the save would restore the old values.
      await queryClient.cancelQueries({ queryKey: getProfileQueryKey() });
      queryClient.setQueryData(getProfileQueryKey(), savedProfile);
    },
    onError: (error) => showFormErrors(error, form),
  });

  function saveProfile(onSuccess?: () => void): void {
    if (!confirmUploadsFinished(uploads)) return;
    void form.handleSubmit((values) =>
      mutation.mutate({ body: toProfileUpdate(values) }, { onSuccess }),
    )();
  }

  return {
    control: form.control,
    uploads,
    hasChanges: form.formState.isDirty || uploads.isUploading || uploads.hasFailedUploads,
    isSaving: mutation.isPending,
    saveProfile,
  };
}
