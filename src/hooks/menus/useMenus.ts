import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  useRefetchCallbacks,
  type RefetchCallbackOptions,
} from '@/hooks/shared/useRefetchCallbacks';
import {
  deleteDishMutation,
  deleteMenuMutation,
  getVenueQueryKey,
  listVenueMenusOptions,
  listVenueMenusQueryKey,
  reorderMenusMutation,
  updateMenuMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

export function useMenus(venueId: string) {
  return useQuery({ ...listVenueMenusOptions({ path: { venueId } }), enabled: useIsSignedIn() });
}

export function useMenuCallbacks(venueId: string, options?: RefetchCallbackOptions) {
  const path = { venueId };
  return useRefetchCallbacks(
    [listVenueMenusQueryKey({ path }), getVenueQueryKey({ path })],
    options,
  );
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
