import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SustainabilityCategory } from '@/lib/api/generated';
import { CATEGORIES, CATEGORY_ICONS, MAX_SCORE } from '@/lib/venueAttributes';

import { Icon } from './Icon';
import { Text } from './Text';

interface CategoryScoresProps {
  scores: Partial<Record<SustainabilityCategory, number | null>>;
}

export function CategoryScores({ scores }: CategoryScoresProps) {
  const { t } = useTranslation('common');
  return (
    <View className="gap-3">
      {CATEGORIES.map((category) => {
        const score = scores[category];
        if (score == null) return null;
        const label = t(`categories.${category}`);
        return (
          <View
            key={category}
            accessible
            role="img"
            aria-label={t('scoreLabel', { category: label, score })}
            className="flex-row items-center gap-2"
          >
            <Icon name={CATEGORY_ICONS[category]} size={18} color="primary" />
            <Text color="textSecondary" className="w-[36%]">
              {label}
            </Text>
            <View className="flex-1 flex-row gap-1">
              {Array.from({ length: MAX_SCORE }, (_, index) => (
                <View
                  key={index}
                  className={clsx(
                    'h-2 flex-1 rounded-full',
                    index < score ? 'bg-primary' : 'bg-border',
                  )}
                />
              ))}
            </View>
            <Text variant="label" className="min-w-4 text-right">
              {score}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
