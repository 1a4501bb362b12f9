import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DishSheet } from '@/components/menus/DishSheet';
import { MenuCard } from '@/components/menus/MenuCard';
import { MenuNameSheet } from '@/components/menus/MenuNameSheet';
import { MenuOptionsSheet } from '@/components/menus/MenuOptionsSheet';
import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import { useMenus } from '@/hooks/menus/useMenus';
import type { DishDetail, MenuDetail } from '@/lib/api/generated';
import type { RootScreenProps } from '@/lib/routeParams';

type OpenSheet =
  | { kind: 'name'; menu?: MenuDetail }
  | { kind: 'options'; menu: MenuDetail }
  | { kind: 'dish'; menu: MenuDetail; dish?: DishDetail };

export function MenuEditorScreen({ route }: RootScreenProps<'MenuEditor'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('menus');
  const query = useMenus(venueId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isFormOpen = sheet?.kind === 'name' || sheet?.kind === 'dish';
  const sheetProps = { venueId, onClose: () => setSheet(null) };
  const addAction = { label: t('menu.add'), onPress: () => setSheet({ kind: 'name' }) };
  const menus = query.data?.items ?? [];
  const addButton = menus.length > 0 && <IconButton icon="add" variant="tinted" {...addAction} />;

  return (
    <VenueSignInGate title={t('title')} shouldStayMounted={isFormOpen}>
      <ScrollScreen
        header={<Header variant="list" title={t('title')} actions={addButton} />}
        onRefresh={query.refetch}
      >
        <QueryView
          query={query}
          isEmpty={({ items }) => items.length === 0}
          empty={
            <EmptyState
              icon="restaurant-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={addAction}
            />
          }
        >
          {({ items }) => (
            <>
              {items.map((menu) => (
                <MenuCard
                  key={menu.id}
                  venueId={venueId}
                  menu={menu}
                  onOpenOptions={() => setSheet({ kind: 'options', menu })}
                  onOpenDish={(dish) => setSheet({ kind: 'dish', menu, dish })}
                />
              ))}
              <Notice tone="neutral" message={t('allergyNotice')} />
            </>
          )}
        </QueryView>
      </ScrollScreen>
      {sheet?.kind === 'name' && <MenuNameSheet {...sheetProps} menu={sheet.menu} />}
      {sheet?.kind === 'dish' && <DishSheet {...sheetProps} menu={sheet.menu} dish={sheet.dish} />}
      {sheet?.kind === 'options' && (
        <MenuOptionsSheet
          {...sheetProps}
          menu={sheet.menu}
          menuIds={menus.map((menu) => menu.id)}
          onRename={() => setSheet({ kind: 'name', menu: sheet.menu })}
        />
      )}
    </VenueSignInGate>
  );
}
