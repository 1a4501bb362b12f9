import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { DishRow } from '@/components/shared/DishRow';
import { DividedList } from '@/components/shared/DividedList';
import { InfoCard } from '@/components/shared/InfoCard';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import type { MenuDetail } from '@/lib/api/generated';

const COLLAPSED_DISH_COUNT = 4;

export function VenueMenusCard({ menus }: { menus: MenuDetail[] }) {
  const { t } = useTranslation('discovery');
  const [selectedMenuId, setSelectedMenuId] = useState<string | null>(null);
  const [expandedMenuId, setExpandedMenuId] = useState<string | null>(null);

  const nonEmptyMenus = menus.filter((menu) => menu.dishes.length > 0);
  const menu = nonEmptyMenus.find(({ id }) => id === selectedMenuId) ?? nonEmptyMenus[0];
  if (!menu) return null;

  const dishes =
    menu.id === expandedMenuId ? menu.dishes : menu.dishes.slice(0, COLLAPSED_DISH_COUNT);

  return (
    <InfoCard
      icon="restaurant-outline"
      title={t('menus.title', { count: nonEmptyMenus.length })}
      subtitle={t('menus.tagsStatedByVenue')}
    >
      <View className="gap-1">
        {nonEmptyMenus.length > 1 ? (
          <ChoiceChips
            options={nonEmptyMenus.map(({ id, name }) => ({ value: id, label: name }))}
            value={menu.id}
            onChange={setSelectedMenuId}
          />
        ) : (
          <Text variant="overline" color="textMuted">
            {menu.name}
          </Text>
        )}
        <DividedList>
          {dishes.map((dish) => (
            <DishRow key={dish.id} dish={dish} />
          ))}
        </DividedList>
        {dishes.length < menu.dishes.length && (
          <Button
            variant="neutral"
            size="small"
            label={t('menus.showAll', { dishCount: menu.dishes.length })}
            onPress={() => setExpandedMenuId(menu.id)}
          />
        )}
      </View>
      <Notice tone="neutral" message={t('menus.allergyAdvice')} />
    </InfoCard>
  );
}
