import { ArticleForm } from '@/components/articles/ArticleForm';
import { ExistingArticleForm } from '@/components/articles/ExistingArticleForm';
import type { RootScreenProps } from '@/lib/routeParams';

export function ArticleEditorScreen({ route }: RootScreenProps<'ArticleEditor'>) {
  const articleId = route.params?.articleId;
  return articleId ? <ExistingArticleForm articleId={articleId} /> : <ArticleForm />;
}
