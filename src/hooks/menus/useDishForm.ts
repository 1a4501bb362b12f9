import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDish, updateDish, type DishDetail, type DishRequest } from '@/lib/api/generated';
import { showFormErrors } from '@/lib/api/showErrors';
import { createDishFormValues, dishFormSchema } from '@/lib/dishForm';
import { showSuccessToast } from '@/lib/toast';

import { useMenuCallbacks } from './useMenus';

/** Edits `dish`, or adds a dish to the menu when it is absent. */
export function useDishForm(venueId: string, menuId: string, dish: DishDetail | undefined) {
  const { t } = useTranslation('menus');
  // One ID per dish, so that retrying a save whose response was lost adds no duplicate.
  const [requestId, setRequestId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(dishFormSchema),
    defaultValues: createDishFormValues(dish),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (body: DishRequest) => {
      const path = { venueId, menuId };
      await (dish
        ? updateDish({ path: { ...path, dishId: dish.id }, body })
        : createDish({ path, body: { ...body, requestId } }));
    },
    ...useMenuCallbacks(venueId, { showError: (error) => showFormErrors(error, form) }),
  });

  function saveDish(onSaved: () => void): void {
    void form.handleSubmit((body) =>
      mutate(body, {
        onSuccess: () => {
          showSuccessToast(t('dish.saved', { name: body.name }));
          setRequestId(randomUUID());
          onSaved();
        },
      }),
    )();
  }

  return { form, isSaving: isPending, saveDish };
}
