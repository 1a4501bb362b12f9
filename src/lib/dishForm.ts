import { z } from 'zod/v3';

import type { DishDetail, DishRequest } from './api/generated';
import { i18n } from './i18n';
import { formatPriceInput, parsePrice } from './priceInput';
import { ALLERGENS, DISH_TAGS } from './venueAttributes';

export const MAX_DISH_DESCRIPTION_LENGTH = 300;
export const ALLERGEN_MODES = ['notProvided', 'none', 'contains'] as const;

const priceSchema = z.string().transform((text, context) => {
  const result = parsePrice(text);
  if ('pence' in result) return result.pence;
  context.addIssue({ code: 'custom', message: i18n.t(`menus:priceErrors.${result.error}`) });
  return z.NEVER;
});

export const dishFormSchema = z
  .object({
    name: z.string().trim().min(1, i18n.t('menus:dish.nameRequired')),
    price: priceSchema,
    description: z.string(),
    tags: z.array(z.enum(DISH_TAGS)),
    allergenMode: z.enum(ALLERGEN_MODES),
    allergens: z.array(z.enum(ALLERGENS)),
  })
  .refine(({ allergenMode, allergens }) => allergenMode !== 'contains' || allergens.length > 0, {
    path: ['allergens'],
    message: i18n.t('menus:dish.allergensRequired'),
  })
  .transform(({ price, allergenMode, allergens, ...values }): DishRequest => ({
    ...values,
    pricePence: price,
    allergens: { notProvided: null, none: [], contains: allergens }[allergenMode],
  }));

export type DishFormValues = z.input<typeof dishFormSchema>;

function getAllergenMode(dish: DishDetail | undefined): DishFormValues['allergenMode'] {
  if (!dish?.allergens) return 'notProvided';
  return dish.allergens.length > 0 ? 'contains' : 'none';
}

export function createDishFormValues(dish?: DishDetail): DishFormValues {
  return {
    name: dish?.name ?? '',
    price: dish ? formatPriceInput(dish.pricePence) : '',
    description: dish?.description ?? '',
    tags: dish?.tags ?? [],
    allergenMode: getAllergenMode(dish),
    allergens: dish?.allergens ?? [],
  };
}
