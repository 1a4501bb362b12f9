import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createMenu, updateMenu, type MenuDetail } from '@/lib/api/generated';
import { showFormErrors } from '@/lib/api/showErrors';
import { i18n } from '@/lib/i18n';

import { useMenuCallbacks } from './useMenus';

const menuNameSchema = z.object({
  name: z.string().trim().min(1, i18n.t('menus:menu.nameRequired')),
});

/** Renames `menu`, or creates a menu when it is absent. */
export function useMenuNameForm(
  venueId: string,
  menu: MenuDetail | undefined,
  onSaved: () => void,
) {
  const [requestId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(menuNameSchema),
    defaultValues: { name: menu?.name ?? '' },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (body: { name: string }) => {
      if (menu) await updateMenu({ path: { venueId, menuId: menu.id }, body });
      else await createMenu({ path: { venueId }, body: { ...body, requestId } });
    },
    ...useMenuCallbacks(venueId, { showError: (error) => showFormErrors(error, form) }),
  });

  return {
    form,
    isSaving: isPending,
    saveName: () => void form.handleSubmit((body) => mutate(body, { onSuccess: onSaved }))(),
  };
}
