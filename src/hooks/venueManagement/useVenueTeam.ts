import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import {
  createVenueInviteMutation,
  getVenueTeamOptions,
  getVenueTeamQueryKey,
  leaveVenueMutation,
  removeVenueMemberMutation,
  revokeVenueInviteMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';
import { useIsSignedIn } from '@/stores/session';

import { useRefreshVenues } from './useRefreshVenues';

export function useVenueTeam(venueId: string) {
  const query = useQuery({
    ...getVenueTeamOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
  });
  useVenueEvent('team_changed', venueId, query.refetch);
  return query;
}

/** A refusal usually means that the team has changed, so it refetches the team too. */
function useTeamCallbacks(venueId: string, successMessage?: string) {
  const queryClient = useQueryClient();
  const refreshTeam = () =>
    queryClient.invalidateQueries({ queryKey: getVenueTeamQueryKey({ path: { venueId } }) });
  return {
    onSuccess: async () => {
      await refreshTeam();
      if (successMessage) showSuccessToast(successMessage);
    },
    onError: (error: unknown) => {
      showApiError(error);
      void refreshTeam();
    },
  };
}

export function useCreateInvite(venueId: string) {
  return useMutation({ ...createVenueInviteMutation(), ...useTeamCallbacks(venueId) });
}

export function useRevokeInvite(venueId: string) {
  const { t } = useTranslation('venueManagement');
  return useMutation({
    ...revokeVenueInviteMutation(),
    ...useTeamCallbacks(venueId, t('team.revoked')),
  });
}

export function useRemoveMember(venueId: string) {
  const { t } = useTranslation('venueManagement');
  return useMutation({
    ...removeVenueMemberMutation(),
    ...useTeamCallbacks(venueId, t('team.removed')),
  });
}

export function useLeaveVenue(onLeft: () => void) {
  const { t } = useTranslation('venueManagement');
  const refreshVenues = useRefreshVenues();
  return useMutation({
    ...leaveVenueMutation(),
    onSuccess: () => {
      onLeft();
      showSuccessToast(t('team.left'));
      void refreshVenues();
    },
    onError: showApiError,
  });
}
