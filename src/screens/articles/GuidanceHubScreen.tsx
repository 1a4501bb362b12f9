import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleAccessGate } from '@/components/articles/ArticleAccessGate';
import { ArticleResults } from '@/components/articles/ArticleResults';
import { TopicCards } from '@/components/articles/TopicCards';
import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SearchField } from '@/components/shared/SearchField';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useArticles } from '@/hooks/articles/useArticles';
import { useIsReviewer } from '@/hooks/articles/useIsReviewer';
import { useDebouncedValue } from '@/hooks/shared/useDebouncedValue';
import type { ArticleStatus, ArticleTopic } from '@/lib/api/generated';
import type { RootScreenProps } from '@/lib/routeParams';

const STATUSES: ArticleStatus[] = ['published', 'draft'];

export function GuidanceHubScreen({ navigation }: RootScreenProps<'GuidanceHub'>) {
  const { t } = useTranslation('articles');
  const isReviewer = useIsReviewer();
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState<ArticleTopic | null>(null);
  const [status, setStatus] = useState<ArticleStatus>('published');
  const filters = {
    query: useDebouncedValue(searchText.trim()),
    topic: topic ? [topic] : undefined,
    status,
  };
  const query = useArticles(filters);

  const clearFilters = () => {
    setSearchText('');
    setTopic(null);
  };

  const addButton = isReviewer && (
    <IconButton
      icon="add"
      variant="tinted"
      label={t('newArticle')}
      onPress={() => navigation.navigate('ArticleEditor')}
    />
  );

  return (
    <ScrollScreen
      header={<Header variant="list" title={t('hub.title')} actions={addButton} />}
      onRefresh={query.refetch}
    >
      <ArticleAccessGate error={query.error}>
        <SearchField label={t('hub.search')} value={searchText} onChangeText={setSearchText} />
        {isReviewer && (
          <SegmentedControl
            label={t('hub.status')}
            options={STATUSES.map((value) => ({ value, label: t(`hub.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        )}
        <TopicCards value={topic} onChange={setTopic} />
        <ArticleResults query={query} filters={filters} onClearFilters={clearFilters} />
      </ArticleAccessGate>
    </ScrollScreen>
  );
}
