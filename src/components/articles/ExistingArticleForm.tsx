import { useTranslation } from 'react-i18next';

import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { useArticle } from '@/hooks/articles/useArticles';

import { ArticleAccessGate } from './ArticleAccessGate';
import { ArticleForm } from './ArticleForm';

/** Once the article has loaded, a failed refetch never replaces the form, so typed text is kept. */
export function ExistingArticleForm({ articleId }: { articleId: string }) {
  const { t } = useTranslation('articles');
  const query = useArticle(articleId);

  if (query.data) return <ArticleForm article={query.data} />;

  return (
    <ScrollScreen header={<Header title={t('editArticle')} />}>
      <ArticleAccessGate error={query.error}>
        <QueryView query={query} skeleton={<SkeletonList variant="form" />}>
          {() => null}
        </QueryView>
      </ArticleAccessGate>
    </ScrollScreen>
  );
}
