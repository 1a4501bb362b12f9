import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/shared/Dialog';
import { DividedList } from '@/components/shared/DividedList';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { useDeleteMenu, useReorderMenus } from '@/hooks/menus/useMenus';
import type { MenuDetail } from '@/lib/api/generated';

interface MenuOptionsSheetProps {
  venueId: string;
  menu: MenuDetail;
  /** Every menu of the venue, in display order. */
  menuIds: string[];
  onRename: () => void;
  onClose: () => void;
}

export function MenuOptionsSheet({
  venueId,
  menu,
  menuIds,
  onRename,
  onClose,
}: MenuOptionsSheetProps) {
  const { t } = useTranslation(['menus', 'common']);
  const reordering = useReorderMenus(venueId);
  const deletion = useDeleteMenu(venueId);
  const [isConfirming, setIsConfirming] = useState(false);
  const menuIndex = menuIds.indexOf(menu.id);

  const moveMenu = (offset: number) => {
    const reorderedIds = menuIds.filter((id) => id !== menu.id);
    reorderedIds.splice(menuIndex + offset, 0, menu.id);
    reordering.mutate({ path: { venueId }, body: { menuIds: reorderedIds } });
    onClose();
  };

  return (
    <>
      <Sheet isOpen={!isConfirming} onClose={onClose} title={menu.name}>
        <View>
          <DividedList>
            <ListRow icon="create-outline" title={t('menu.rename')} onPress={onRename} />
            {menuIndex > 0 && (
              <ListRow
                icon="arrow-up-outline"
                title={t('menu.moveUp')}
                onPress={() => moveMenu(-1)}
              />
            )}
            {menuIndex < menuIds.length - 1 && (
              <ListRow
                icon="arrow-down-outline"
                title={t('menu.moveDown')}
                onPress={() => moveMenu(1)}
              />
            )}
            <ListRow
              icon="trash-outline"
              tone="error"
              title={t('menu.delete')}
              onPress={() => setIsConfirming(true)}
            />
          </DividedList>
        </View>
      </Sheet>
      <Dialog
        isOpen={isConfirming}
        tone="error"
        icon="trash-outline"
        title={t('menu.deleteTitle', { name: menu.name })}
        message={t('menu.deleteMessage', { count: menu.dishes.length })}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate({ path: { venueId, menuId: menu.id } }, { onSettled: onClose })
        }
        onClose={onClose}
      />
    </>
  );
}
