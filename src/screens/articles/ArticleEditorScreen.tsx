import { useTranslation } from 'react-i18next';

import { ArticleForm } from '@/components/articles/ArticleForm';
import { ExistingArticleForm } from '@/components/articles/ExistingArticleForm';
import { SignInGate } from '@/components/auth/SignInGate';
import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useProfileQuery } from '@/hooks/auth/useCurrentUser';
import type { UserProfile } from '@/lib/api/generated';
import type { RootScreenProps } from '@/lib/routeParams';

export function ArticleEditorScreen({ route, navigation }: RootScreenProps<'ArticleEditor'>) {
  const { t } = useTranslation('articles');
  const profileQuery = useProfileQuery();
  const articleId = route.params?.articleId;
  const title = t(articleId ? 'editArticle' : 'newArticle');
  const header = <Header title={title} />;
  const reviewersOnly = {
    icon: 'lock-closed-outline',
    title: t('reviewersOnly.title'),
    message: t('reviewersOnly.message'),
  } as const;

  // A deep link can open this screen for any user.
  function renderEditor({ roles }: UserProfile) {
    if (roles.includes('reviewer')) {
      return articleId ? <ExistingArticleForm articleId={articleId} /> : <ArticleForm />;
    }
    return (
      <ScrollScreen header={header}>
        <EmptyState
          {...reviewersOnly}
          action={{ label: t('notFound.action'), onPress: () => navigation.popTo('GuidanceHub') }}
        />
      </ScrollScreen>
    );
  }

  return (
    <SignInGate title={title} prompt={reviewersOnly} shouldStayMounted>
      <QueryScreen header={header} query={profileQuery}>
        {renderEditor}
      </QueryScreen>
    </SignInGate>
  );
}
