import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/lib/api/errors';
import type { ApplicationRequest, CategoryEvidence, VenueVerification } from '@/lib/api/generated';
import {
  getVenueVerificationQueryKey,
  saveVerificationDraftMutation,
  submitVerificationApplicationMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';
import { CATEGORIES } from '@/lib/venueAttributes';

export interface ApplicationFormValues {
  /** In the order of `CATEGORIES`. */
  categories: Omit<CategoryEvidence, 'score'>[];
  draftVersion: number;
}

/** Without a draft, the notes start from the last application. Its photos stay with it. */
function toFormValues({ draft, application }: VenueVerification): ApplicationFormValues {
  return {
    categories: CATEGORIES.map((key) => {
      const evidence = (draft ?? application)?.categories.find((category) => category.key === key);
      return { key, note: evidence?.note ?? '', photos: draft && evidence ? evidence.photos : [] };
    }),
    draftVersion: draft?.version ?? 0,
  };
}

function toRequest({ categories, draftVersion }: ApplicationFormValues): ApplicationRequest {
  return {
    categories: categories.map(({ key, note, photos }) => ({
      key,
      note,
      photoIds: photos.map(({ id }) => id),
    })),
    draftVersion,
  };
}

export function useApplicationForm(venueId: string, verification: VenueVerification) {
  const { t } = useTranslation('verification');
  const queryClient = useQueryClient();
  const path = { venueId };
  const queryKey = getVenueVerificationQueryKey({ path });
  const form = useForm({ defaultValues: toFormValues(verification) });
  const { isDirty } = form.formState;

  // A draft saved elsewhere replaces the form only while there is no typing to lose.
  useEffect(() => {
    const savedValues = toFormValues(verification);
    const isOutdated = savedValues.draftVersion > form.getValues('draftVersion');
    if (isOutdated && !isDirty) form.reset(savedValues);
  }, [verification, isDirty, form]);

  async function handleError(error: unknown) {
    showFormErrors(error, form);
    const invalidIndex = CATEGORIES.findIndex(
      (_, index) => form.getFieldState(`categories.${index}.note`).invalid,
    );
    if (invalidIndex >= 0) form.setFocus(`categories.${invalidIndex}.note`);

    await queryClient.invalidateQueries({ queryKey });
    if (getRefusal(error)?.code === 'draft_changed') {
      // The refusal has told the user that trying again replaces the newer draft.
      form.setValue(
        'draftVersion',
        queryClient.getQueryData<VenueVerification>(queryKey)?.draft?.version ?? 0,
      );
    }
  }

  const saving = useMutation({
    ...saveVerificationDraftMutation(),
    onError: (error) => void handleError(error),
  });
  const submission = useMutation({
    ...submitVerificationApplicationMutation(),
    onError: (error) => void handleError(error),
    onSuccess: (updatedVerification) => {
      queryClient.setQueryData(queryKey, updatedVerification);
      showSuccessToast(t('form.submitted'));
    },
  });

  function saveValues(values: ApplicationFormValues) {
    const onSuccess = (updatedVerification: VenueVerification) => {
      const { draftVersion } = toFormValues(updatedVerification);
      // `keepValues` keeps what was typed while the request was in flight.
      form.setValue('draftVersion', draftVersion);
      form.reset({ ...values, draftVersion }, { keepValues: true });
      queryClient.setQueryData(queryKey, updatedVerification);
      showSuccessToast(t('form.draftSaved'));
    };
    saving.mutate({ path, body: toRequest(values) }, { onSuccess });
  }

  return {
    control: form.control,
    hasChanges: isDirty,
    isSaving: saving.isPending,
    isSubmitting: submission.isPending,
    saveDraft: form.handleSubmit(saveValues),
    submitApplication: form.handleSubmit((values) =>
      submission.mutate({ path, body: toRequest(values) }),
    ),
  };
}
