import { randomUUID } from 'node:crypto';

import type {
  ArticleDetail,
  ArticleCreation,
  CreateArticleData,
  CreateArticleResponse,
  GetArticleData,
  GetArticleResponse,
  ListArticlesData,
  ListArticlesResponse,
  UpdateArticleData,
  UpdateArticleResponse,
} from '@/lib/api/generated';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';

const DEFAULT_CONTENT = {
  title: 'An article',
  topic: 'waste',
  summary: '',
  body: 'Some text.',
  status: 'published',
} satisfies ArticleCreation;

/** The list filters by status only. Search and access rules are tested on the real server. */
export function registerArticlesHandlers({ router, state }: HandlerContext) {
  const articles = new Map<string, ArticleDetail>();

  function getArticle(articleId: string): ArticleDetail {
    const article = articles.get(articleId);
    if (!article)
      throw new Refusal(404, {
        code: 'article_not_found',
        message: 'This article is no longer available.',
      });
    return article;
  }

  function saveArticle(
    values: Partial<ArticleCreation> = {},
    id: string = randomUUID(),
  ): ArticleDetail {
    const { status, ...content } = { ...DEFAULT_CONTENT, ...values };
    const now = state.getNow().toISOString();
    articles.set(id, {
      ...content,
      id,
      readingMinutes: 1,
      publishedAt: status === 'published' ? now : null,
      updatedAt: now,
      version: (articles.get(id)?.version ?? 0) + 1,
    });
    return getArticle(id);
  }

  router.addRoute<ListArticlesData, ListArticlesResponse>('GET', '/v1/articles', ({ query }) => {
    const isDraftList = query.get('status') === 'draft';
    const items = [...articles.values()].filter(
      (article) => (article.publishedAt === null) === isDraftList,
    );
    return { items, nextCursor: null };
  });

  router.addRoute<GetArticleData, GetArticleResponse>(
    'GET',
    '/v1/articles/{articleId}',
    ({ path }) => getArticle(path.articleId),
  );

  router.addRoute<CreateArticleData, CreateArticleResponse>('POST', '/v1/articles', ({ body }) =>
    saveArticle(body),
  );

  router.addRoute<UpdateArticleData, UpdateArticleResponse>(
    'PUT',
    '/v1/articles/{articleId}',
    ({ path, body }) => saveArticle(body, path.articleId),
  );

  return { getArticle, saveArticle };
}
