import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Allergen, DishDetail } from '@/lib/api/generated';
import { formatPrice } from '@/lib/formatters';

import { StatusPill } from './StatusPill';
import { Text } from './Text';

function describeAllergens(allergens: Allergen[] | null, t: TFunction<'common'>): string {
  if (allergens === null) return t('dishAllergens.notProvided');
  if (allergens.length === 0) return t('dishAllergens.none');
  const labels = allergens.map((allergen) => t(`allergens.${allergen}`).toLowerCase());
  return t('dishAllergens.contains', { allergens: labels.join(', ') });
}

export function DishRow({ dish }: { dish: DishDetail }) {
  const { t } = useTranslation('common');
  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="subheading" className="flex-1">
          {dish.name}
        </Text>
        <Text variant="label">{formatPrice(dish.pricePence)}</Text>
      </View>
      {dish.description ? <Text color="textSecondary">{dish.description}</Text> : null}
      {dish.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 py-1">
          {dish.tags.map((tag) => (
            <StatusPill key={tag} tone="primary" label={t(`dishTags.${tag}`)} />
          ))}
        </View>
      )}
      <Text variant="caption" color="textMuted">
        {describeAllergens(dish.allergens, t)}
      </Text>
    </View>
  );
}
