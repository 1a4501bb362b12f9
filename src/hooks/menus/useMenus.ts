import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteDishMutation,
  deleteMenuMutation,
  getVenueQueryKey,
  listVenueMenusOptions,
  listVenueMenusQueryKey,
  reorderMenusMutation,
  updateMenuMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';
import { useIsSignedIn } from '@/stores/session';

export function useMenus(venueId: string) {
  return useQuery({ ...listVenueMenusOptions({ path: { venueId } }), enabled: useIsSignedIn() });
}

/** Returns the callbacks of a mutation that changes a menu. It stays pending until the list is current. */
export function useMenuCallbacks(
  venueId: string,
  {
    successMessage,
    showError = showApiError,
  }: { successMessage?: string; showError?: (error: unknown) => void } = {},
) {
  const queryClient = useQueryClient();
  const refreshMenus = () => {
    void queryClient.invalidateQueries({ queryKey: getVenueQueryKey({ path: { venueId } }) });
    return queryClient.invalidateQueries({
      queryKey: listVenueMenusQueryKey({ path: { venueId } }),
    });
  };
  return {
    onSuccess: async () => {
      await refreshMenus();
      if (successMessage) showSuccessToast(successMessage);
    },
    onError: (error: unknown) => {
      showError(error);
      void refreshMenus();
    },
  };
}

export function useUpdateMenu(venueId: string) {
  return useMutation({ ...updateMenuMutation(), ...useMenuCallbacks(venueId) });
}

export function useReorderMenus(venueId: string) {
  return useMutation({ ...reorderMenusMutation(), ...useMenuCallbacks(venueId) });
}

export function useDeleteMenu(venueId: string) {
  const { t } = useTranslation('menus');
  return useMutation({
    ...deleteMenuMutation(),
    ...useMenuCallbacks(venueId, { successMessage: t('menu.deleted') }),
  });
}

export function useDeleteDish(venueId: string) {
  const { t } = useTranslation('menus');
  return useMutation({
    ...deleteDishMutation(),
    ...useMenuCallbacks(venueId, { successMessage: t('dish.deleted') }),
  });
}
