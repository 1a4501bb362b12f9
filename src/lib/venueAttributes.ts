import type { IconName } from '@/theme/icons';

import type {
  Allergen,
  DishTag,
  SocialPlatform,
  SustainabilityCategory,
  VenueFeature,
  VenueType,
} from './api/generated';

// Display order and icons of the API's enums. Their labels are in the `common` namespace.

export const VENUE_TYPES = [
  'restaurant',
  'cafe',
  'bar',
  'takeaway',
  'other',
] as const satisfies VenueType[];

export const VENUE_TYPE_ICONS: Record<VenueType, IconName> = {
  restaurant: 'restaurant-outline',
  cafe: 'cafe-outline',
  bar: 'wine-outline',
  takeaway: 'bag-handle-outline',
  other: 'storefront-outline',
};

export const CATEGORIES = [
  'sourcing',
  'waste',
  'energy',
  'packaging',
  'plant_based',
] as const satisfies SustainabilityCategory[];

export const CATEGORY_ICONS: Record<SustainabilityCategory, IconName> = {
  sourcing: 'basket-outline',
  waste: 'sync-outline',
  energy: 'flash-outline',
  packaging: 'cube-outline',
  plant_based: 'nutrition-outline',
};

export const FEATURES_BY_CATEGORY: Record<SustainabilityCategory, readonly VenueFeature[]> = {
  sourcing: ['local_suppliers', 'seasonal_menu', 'certified_organic', 'certified_seafood'],
  waste: ['food_waste_measured', 'surplus_donated', 'food_waste_composted'],
  energy: ['renewable_electricity', 'induction_kitchen', 'energy_monitored'],
  packaging: [
    'reusable_cups',
    'returnable_containers',
    'no_single_use_plastic',
    'free_water_refills',
  ],
  plant_based: ['fully_vegan', 'half_menu_meat_free', 'plant_milk_no_surcharge'],
};

export const DISH_TAGS = [
  'vegan',
  'vegetarian',
  'local',
  'seasonal',
  'low-waste',
] as const satisfies DishTag[];

export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
  'tree_nuts',
] as const satisfies Allergen[];

export const SOCIAL_PLATFORM_ICONS: Record<SocialPlatform, IconName> = {
  meta: 'logo-facebook',
  instagram: 'logo-instagram',
  tiktok: 'logo-tiktok',
  x: 'logo-x',
  other: 'link-outline',
};

export const RUBRIC_SCORES = [0, 1, 2, 3, 4, 5] as const;
export const MAX_SCORE = 5;

/** Day 0 is Monday, as in the API. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];
