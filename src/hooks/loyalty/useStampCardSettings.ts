import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getStampCardSettingsOptions,
  getVenueQueryKey,
  updateStampCardTemplateMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

export function useStampCardSettings(venueId: string) {
  return useQuery({
    ...getStampCardSettingsOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
  });
}

export function useTemplateMutation() {
  const queryClient = useQueryClient();

  return useMutation({
    ...updateStampCardTemplateMutation(),
    onSuccess: (template, { path }) => {
      queryClient.setQueryData(
        getStampCardSettingsOptions({ path }).queryKey,
        (settings) => settings && { ...settings, template },
      );
      void queryClient.invalidateQueries({ queryKey: getVenueQueryKey({ path }) });
    },
  });
}
