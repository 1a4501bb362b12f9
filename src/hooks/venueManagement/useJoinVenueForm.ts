import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { MemberVenue } from '@/lib/api/generated';
import { joinVenueMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { i18n } from '@/lib/i18n';
import { extractInviteCode } from '@/lib/inviteCode';
import { showSuccessToast } from '@/lib/toast';

import { useRefreshVenues } from './useRefreshVenues';

const joinFormSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, i18n.t('venueManagement:join.codeRequired'))
    .transform(extractInviteCode),
});

export function useJoinVenueForm(onJoined: (venue: MemberVenue) => void) {
  const refreshVenues = useRefreshVenues();
  const form = useForm({ resolver: zodResolver(joinFormSchema), defaultValues: { code: '' } });
  const { mutate, isPending } = useMutation({
    ...joinVenueMutation(),
    onSuccess: async (venue) => {
      await refreshVenues();
      showSuccessToast(i18n.t('venueManagement:join.joined', { name: venue.name }));
      onJoined(venue);
    },
    onError: (error) => showFormErrors(error, form),
  });

  return {
    control: form.control,
    isJoining: isPending,
    submitCode: () => void form.handleSubmit((body) => mutate({ body }))(),
  };
}
