import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DishRow } from '@/components/shared/DishRow';
import { DividedList } from '@/components/shared/DividedList';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { Text } from '@/components/shared/Text';
import { useUpdateMenu } from '@/hooks/menus/useMenus';
import type { DishDetail, MenuDetail } from '@/lib/api/generated';
import { formatPrice } from '@/lib/formatters';

const COLLAPSED_DISH_COUNT = 8;

interface MenuCardProps {
  venueId: string;
  menu: MenuDetail;
  onOpenOptions: () => void;
  /** Without a dish, opens the form for a new one. */
  onOpenDish: (dish?: DishDetail) => void;
}

export function MenuCard({ venueId, menu, onOpenOptions, onOpenDish }: MenuCardProps) {
  const { t } = useTranslation('menus');
  const update = useUpdateMenu(venueId);
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, dishes } = menu;
  const visibleDishes = isExpanded ? dishes : dishes.slice(0, COLLAPSED_DISH_COUNT);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text color="textMuted">{t('menu.dishCount', { count: dishes.length })}</Text>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu.options', { name })}
          onPress={onOpenOptions}
        />
      </View>
      <View>
        <DividedList>
          <View className="pb-2">
            <SwitchRow
              label={t('menu.active')}
              aria-label={t('menu.activeLabel', { name })}
              value={update.isPending ? Boolean(update.variables.body.active) : menu.active}
              disabled={update.isPending}
              onValueChange={(active) =>
                update.mutate({ path: { venueId, menuId: menu.id }, body: { active } })
              }
            />
          </View>
          {visibleDishes.map((dish) => (
            <Pressable
              key={dish.id}
              role="button"
              aria-label={t('dish.editLabel', {
                name: dish.name,
                price: formatPrice(dish.pricePence),
              })}
              onPress={() => onOpenDish(dish)}
              className="flex-row items-center gap-2 active:opacity-70"
            >
              <View className="flex-1">
                <DishRow dish={dish} />
              </View>
              <Icon name="chevron-forward" size={18} color="textMuted" />
            </Pressable>
          ))}
        </DividedList>
      </View>
      {visibleDishes.length < dishes.length && (
        <Button
          label={t('menu.showDishes', { count: dishes.length })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        label={t('dish.add')}
        aria-label={t('dish.addTo', { name })}
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => {
          setIsExpanded(true);
          onOpenDish();
        }}
      />
    </Card>
  );
}
