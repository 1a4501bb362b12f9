import { QueryView } from '@/components/shared/QueryView';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { useArticles } from '@/hooks/articles/useArticles';
import type { ArticleTopic } from '@/lib/api/generated';

import { ArticleRows } from './ArticleRows';

/** The published articles on `topics`, for screens outside the hub. */
export function TopicArticles({ topics }: { topics: ArticleTopic[] }) {
  const query = useArticles({ topic: topics });
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList count={2} />}
      isEmpty={(articles) => articles.length === 0}
      empty={null}
    >
      {(articles) => <ArticleRows articles={articles} />}
    </QueryView>
  );
}
