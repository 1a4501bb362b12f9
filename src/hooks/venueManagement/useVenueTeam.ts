import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { useRefetchCallbacks } from '@/hooks/shared/useRefetchCallbacks';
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

function useTeamCallbacks(venueId: string, successMessage?: string) {
  return useRefetchCallbacks([getVenueTeamQueryKey({ path: { venueId } })], { successMessage });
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
