import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/shared/SectionHeader';
import type { ArticleSummary } from '@/lib/api/generated';
import { ARTICLE_TOPICS } from '@/lib/articleTopics';

import { ArticleRows } from './ArticleRows';

/** One section for each topic that has articles. */
export function ArticleSections({ articles }: { articles: ArticleSummary[] }) {
  const { t } = useTranslation('articles');

  return ARTICLE_TOPICS.map((topic) => {
    const topicArticles = articles.filter((article) => article.topic === topic);
    if (topicArticles.length === 0) return null;
    return (
      <Fragment key={topic}>
        <SectionHeader title={t(`topics.${topic}`)} />
        <ArticleRows articles={topicArticles} />
      </Fragment>
    );
  });
}
