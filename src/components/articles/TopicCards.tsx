import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';
import type { ArticleTopic } from '@/lib/api/generated';
import { ARTICLE_TOPIC_ICONS, ARTICLE_TOPICS } from '@/lib/articleTopics';
import { spacing } from '@/theme/dimensions';

interface TopicCardsProps {
  value: ArticleTopic | null;
  /** Receives null when the selected topic is pressed again. */
  onChange: (topic: ArticleTopic | null) => void;
}

export function TopicCards({ value, onChange }: TopicCardsProps) {
  const { t } = useTranslation('articles');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -spacing[4] }}
      contentContainerStyle={{ gap: spacing[2], paddingHorizontal: spacing[4] }}
    >
      {ARTICLE_TOPICS.map((topic) => {
        const isSelected = topic === value;
        return (
          <Pressable
            key={topic}
            role="checkbox"
            aria-label={t(`topics.${topic}`)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : topic)}
            className={clsx(
              'min-w-[104px] gap-3 rounded-card border p-3 active:opacity-80',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
            )}
          >
            <IconTile icon={ARTICLE_TOPIC_ICONS[topic]} />
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {t(`topics.${topic}`)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
