import type { IconName } from '@/theme/icons';

import type { ArticleTopic } from './api/generated';
import { CATEGORIES, CATEGORY_ICONS } from './venueAttributes';

export const ARTICLE_TOPICS = [
  ...CATEGORIES,
  'allergens',
  'green_claims',
] as const satisfies ArticleTopic[];

export const ARTICLE_TOPIC_ICONS: Record<ArticleTopic, IconName> = {
  ...CATEGORY_ICONS,
  allergens: 'medkit-outline',
  green_claims: 'megaphone-outline',
};
