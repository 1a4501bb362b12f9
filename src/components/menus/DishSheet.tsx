import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { useDishForm } from '@/hooks/menus/useDishForm';
import { useDeleteDish } from '@/hooks/menus/useMenus';
import type { DishDetail, MenuDetail } from '@/lib/api/generated';

import { DishFields } from './DishFields';
import { MenuFormSheet } from './MenuFormSheet';

interface DishSheetProps {
  venueId: string;
  menu: MenuDetail;
  /** Absent for a new dish. */
  dish?: DishDetail;
  onClose: () => void;
}

export function DishSheet({ venueId, menu, dish, onClose }: DishSheetProps) {
  const { t } = useTranslation(['menus', 'common']);
  const { form, isSaving, saveDish } = useDishForm(venueId, menu.id, dish);
  const deletion = useDeleteDish(venueId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeDialog = () => setIsConfirmingDeletion(false);

  const startNextDish = () => {
    form.reset(undefined, { keepFieldsRef: true });
    form.setFocus('name');
  };

  return (
    <>
      <MenuFormSheet
        isFullHeight
        hasChanges={form.formState.isDirty}
        onClose={onClose}
        title={t(dish ? 'dish.edit' : 'dish.add')}
        description={menu.name}
      >
        <DishFields control={form.control} />
        <View className="gap-2">
          <Button label={t('dish.save')} isLoading={isSaving} onPress={() => saveDish(onClose)} />
          {dish ? (
            <Button
              label={t('dish.delete')}
              variant="destructive"
              disabled={isSaving}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          ) : (
            <Button
              label={t('dish.saveAndAdd')}
              variant="neutral"
              disabled={isSaving}
              onPress={() => saveDish(startNextDish)}
            />
          )}
        </View>
      </MenuFormSheet>
      {dish && (
        <Dialog
          isOpen={isConfirmingDeletion}
          tone="error"
          icon="trash-outline"
          title={t('dish.deleteTitle', { name: dish.name })}
          confirmLabel={t('common:actions.delete')}
          isLoading={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(
              { path: { venueId, menuId: menu.id, dishId: dish.id } },
              { onSuccess: onClose, onError: closeDialog },
            )
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
