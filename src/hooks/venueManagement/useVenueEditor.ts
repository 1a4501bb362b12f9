import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/lib/api/errors';
import {
  createVenue,
  editVenue,
  getManagedVenue,
  publishVenue,
  type ManagedVenue,
} from '@/lib/api/generated';
import { showFormErrors } from '@/lib/api/showErrors';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import {
  convertToRequest,
  createVenueFormValues,
  getVenueChanges,
  mergeVenueValues,
  venueFormSchema,
  type VenueFormValues,
} from '@/lib/venueForm';

import { useRefreshVenues } from './useRefreshVenues';
import { showPublishedToast } from './useVenueVisibility';

export type SaveAction = 'save' | 'publish';

interface Submission {
  values: VenueFormValues;
  action: SaveAction;
  /** Merges `values` into the server's newest version first. */
  shouldMerge?: boolean;
}

interface VenueEditorOptions {
  /** Absent for a new venue. */
  initialVenue?: ManagedVenue;
  onSaved(venue: ManagedVenue): void;
  onInvalid(fieldNames: string[]): void;
}

export function useVenueEditor({ initialVenue, onSaved, onInvalid }: VenueEditorOptions) {
  const { t } = useTranslation('venueManagement');
  const refreshVenues = useRefreshVenues();
  const [requestId] = useState(randomUUID);
  // The version that the form's edits are based on. A background refetch must not replace it.
  const [baseVenue, setBaseVenue] = useState(initialVenue);
  const [conflictingSubmission, setConflictingSubmission] = useState<Submission | null>(null);
  const form = useForm({
    resolver: zodResolver(venueFormSchema),
    defaultValues: createVenueFormValues(initialVenue),
    shouldFocusError: false,
  });

  async function saveValues(
    values: VenueFormValues,
    venue: ManagedVenue | undefined,
  ): Promise<ManagedVenue> {
    if (!venue)
      return (await createVenue({ body: { ...convertToRequest(values), requestId } })).data;
    const body = { ...getVenueChanges(values, venue), version: venue.version };
    return (await editVenue({ path: { venueId: venue.id }, body })).data;
  }

  async function mergeAndSaveValues(
    values: VenueFormValues,
    venue: ManagedVenue,
  ): Promise<ManagedVenue> {
    const { data: latestVenue } = await getManagedVenue({ path: { venueId: venue.id } });
    const mergedValues = mergeVenueValues(values, venue, latestVenue);
    setBaseVenue(latestVenue);
    form.reset(mergedValues, { keepDefaultValues: true });
    return saveValues(mergedValues, latestVenue);
  }

  async function sendSubmission({
    values,
    action,
    shouldMerge,
  }: Submission): Promise<ManagedVenue> {
    const venue = await (shouldMerge && baseVenue
      ? mergeAndSaveValues(values, baseVenue)
      : saveValues(values, baseVenue));
    if (action === 'save') return venue;

    // The draft is stored even if publishing is refused, so the form continues from it.
    setBaseVenue(venue);
    form.reset(form.getValues(), { keepIsSubmitted: true });
    void refreshVenues(venue);
    return (await publishVenue({ path: { venueId: venue.id } })).data;
  }

  function showRefusal(error: unknown, submission: Submission): void {
    const refusal = getRefusal(error);
    if (refusal?.code === 'venue_edit_conflict' && baseVenue) {
      setConflictingSubmission(submission);
      return;
    }
    showFormErrors(error, form);
    const { photoIds: photosMessage, ...fieldErrors } = refusal?.fieldErrors ?? {};
    if (photosMessage) form.setError('photos', { type: 'server', message: photosMessage });
    onInvalid(photosMessage ? ['photos'] : Object.keys(fieldErrors));
  }

  const mutation = useMutation({
    mutationFn: sendSubmission,
    onSuccess: async (venue, { action }) => {
      await refreshVenues(venue);
      if (action === 'publish') showPublishedToast(venue);
      else showSuccessToast(t(venue.status === 'draft' ? 'editor.draftSaved' : 'editor.saved'));
    },
    onError: showRefusal,
  });

  // Unlike the mutation's own callbacks, this one is skipped once the user has left the screen.
  const startSubmission = (submission: Submission) =>
    mutation.mutate(submission, { onSuccess: onSaved });

  function submitForm(action: SaveAction): void {
    void form.handleSubmit(
      (values) => startSubmission({ values, action }),
      (errors) => {
        showErrorToast(t('editor.checkFields'));
        onInvalid(Object.keys(errors));
      },
    )();
  }

  function resolveConflict(): void {
    setConflictingSubmission(null);
    if (conflictingSubmission) startSubmission({ ...conflictingSubmission, shouldMerge: true });
  }

  return {
    control: form.control,
    hasChanges: form.formState.isDirty,
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    hasConflict: conflictingSubmission !== null,
    submitForm,
    resolveConflict,
    dismissConflict: () => setConflictingSubmission(null),
  };
}
