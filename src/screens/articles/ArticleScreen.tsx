import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleAccessGate } from '@/components/articles/ArticleAccessGate';
import { ArticleContent } from '@/components/articles/ArticleContent';
import { ArticleSkeleton } from '@/components/articles/ArticleSkeleton';
import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useArticle } from '@/hooks/articles/useArticles';
import { useIsReviewer } from '@/hooks/articles/useIsReviewer';
import { formatDate } from '@/lib/formatters';
import type { RootScreenProps } from '@/lib/routeParams';

export function ArticleScreen({ route, navigation }: RootScreenProps<'Article'>) {
  const { t } = useTranslation('articles');
  const { articleId } = route.params;
  const query = useArticle(articleId);
  const canEdit = useIsReviewer() && query.data !== undefined;

  const editButton = canEdit && (
    <IconButton
      icon="create-outline"
      label={t('editArticle')}
      onPress={() => navigation.navigate('ArticleEditor', { articleId })}
    />
  );

  return (
    <ScrollScreen
      header={<Header title={t('reader.title')} actions={editButton} />}
      onRefresh={query.refetch}
    >
      <ArticleAccessGate error={query.error}>
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {(article) => (
            <View className="gap-4 p-1">
              {article.publishedAt === null && (
                <Notice tone="accent" icon="eye-off-outline" message={t('reader.draftNotice')} />
              )}
              <ArticleContent
                article={article}
                caption={`${t('reader.updated', { date: formatDate(article.updatedAt) })} · ${t('readingTime', { count: article.readingMinutes })}`}
              />
            </View>
          )}
        </QueryView>
      </ArticleAccessGate>
    </ScrollScreen>
  );
}
