import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/shared/useIsOnline';
import type { ListArticlesData } from '@/lib/api/generated';
import {
  getArticleOptions,
  listArticlesInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

export type ArticleFilters = Pick<
  NonNullable<ListArticlesData['query']>,
  'query' | 'topic' | 'status'
>;

export function useArticles(filters: ArticleFilters) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...listArticlesInfiniteOptions({ query: filters }),
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Offline, the previous results would stay indefinitely and read as the answer to the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
    enabled: useIsSignedIn(),
  });
}

export function useArticle(articleId: string) {
  return useQuery({ ...getArticleOptions({ path: { articleId } }), enabled: useIsSignedIn() });
}
