import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';
import type { ArticleDetail, ArticleTopic } from '@/lib/api/generated';
import { ARTICLE_TOPIC_ICONS } from '@/lib/articleTopics';

import { ArticleMarkdown } from './ArticleMarkdown';

interface ArticleContentProps {
  /** A draft in the editor may have no topic yet. */
  article: Pick<ArticleDetail, 'title' | 'summary' | 'body'> & { topic?: ArticleTopic };
  caption?: string;
}

export function ArticleContent({
  article: { topic, title, summary, body },
  caption,
}: ArticleContentProps) {
  const { t } = useTranslation('articles');
  return (
    <View className="gap-3">
      {topic && (
        <View className="flex-row items-center gap-3">
          <IconTile icon={ARTICLE_TOPIC_ICONS[topic]} size="small" />
          <Text variant="overline" color="primary" className="flex-1">
            {t(`topics.${topic}`)}
          </Text>
        </View>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
      {summary ? (
        <Text variant="labelLarge" color="textSecondary">
          {summary}
        </Text>
      ) : null}
      {caption ? <Text color="textMuted">{caption}</Text> : null}
      <ArticleMarkdown markdown={body} />
    </View>
  );
}
