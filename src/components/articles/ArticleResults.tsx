import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import type { ArticleFilters, useArticles } from '@/hooks/articles/useArticles';
import { showApiError } from '@/lib/api/showErrors';

import { ArticleRows } from './ArticleRows';
import { ArticleSections } from './ArticleSections';

interface ArticleResultsProps {
  query: ReturnType<typeof useArticles>;
  filters: ArticleFilters;
  onClearFilters: () => void;
}

/** Search results keep the server's ranking. Any other list is grouped by topic. */
export function ArticleResults({ query, filters, onClearFilters }: ArticleResultsProps) {
  const { t } = useTranslation('articles');
  const status = filters.status ?? 'published';

  const empty =
    filters.query || filters.topic ? (
      <EmptyState
        icon="search-outline"
        title={t('hub.noMatches.title')}
        message={t('hub.noMatches.message')}
        action={{ label: t('hub.noMatches.action'), onPress: onClearFilters }}
      />
    ) : (
      <EmptyState
        icon="book-outline"
        title={t(`hub.empty.${status}.title`)}
        message={t(`hub.empty.${status}.message`)}
      />
    );

  return (
    <QueryView query={query} isEmpty={(articles) => articles.length === 0} empty={empty}>
      {(articles) => (
        <>
          {filters.query ? (
            <ArticleRows articles={articles} />
          ) : (
            <ArticleSections articles={articles} />
          )}
          {query.hasNextPage && (
            <Button
              variant="neutral"
              label={t('hub.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(showApiError)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
