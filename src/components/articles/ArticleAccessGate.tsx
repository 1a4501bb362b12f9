import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { EmptyState } from '@/components/shared/EmptyState';
import { getRefusal } from '@/lib/api/errors';
import type { RootNavigation } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

interface ArticleAccessGateProps {
  /** The error of the query that `children` display. */
  error: unknown;
  children: ReactNode;
}

/** Replaces `children` when the server refuses them for a reason that retrying cannot change. */
export function ArticleAccessGate({ error, children }: ArticleAccessGateProps) {
  const { t } = useTranslation('articles');
  const navigation = useNavigation<RootNavigation>();
  const isSignedIn = useIsSignedIn();
  const refusalCode = getRefusal(error)?.code;

  if (!isSignedIn) {
    return (
      <SignInPrompt
        icon="book-outline"
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
    );
  }
  if (refusalCode === 'forbidden') {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('ownersOnly.title')}
        message={t('ownersOnly.message')}
        action={{ label: t('ownersOnly.action'), onPress: () => navigation.replace('MyVenues') }}
      />
    );
  }
  if (refusalCode === 'article_not_found') {
    return (
      <EmptyState
        icon="document-outline"
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => navigation.popTo('GuidanceHub') }}
      />
    );
  }
  return children;
}
