import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { Text } from '@/components/shared/Text';
import type { ArticleSummary } from '@/lib/api/generated';
import { ARTICLE_TOPIC_ICONS } from '@/lib/articleTopics';

export function ArticleRows({ articles }: { articles: ArticleSummary[] }) {
  const { t } = useTranslation('articles');
  const navigation = useNavigation();

  return (
    <ListGroup>
      {articles.map(({ id, title, summary, topic, readingMinutes }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => navigation.navigate('Article', { articleId: id })}
          className="flex-row items-center gap-3 py-3.5 active:opacity-70"
        >
          <View className="flex-1 gap-1">
            <Text variant="subheading">{title}</Text>
            {summary ? (
              <Text color="textSecondary" numberOfLines={3}>
                {summary}
              </Text>
            ) : null}
            <View className="flex-row items-center gap-1.5 pt-0.5">
              <Icon name={ARTICLE_TOPIC_ICONS[topic]} size={14} color="primary" />
              <Text variant="caption" color="textMuted" className="flex-1">
                {`${t(`topics.${topic}`)} · ${t('readingTime', { count: readingMinutes })}`}
              </Text>
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Pressable>
      ))}
    </ListGroup>
  );
}
