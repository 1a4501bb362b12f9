import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  createArticle,
  getArticle,
  updateArticle,
  type ArticleDetail,
  type ArticleCreation,
} from '@/lib/api/generated';
import {
  deleteArticleMutation,
  getArticleQueryKey,
  listArticlesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showApiError } from '@/lib/api/showErrors';

export interface ArticleSave {
  content: ArticleCreation;
  /** Replaces whatever another reviewer saved since the editor opened. */
  shouldOverwrite?: boolean;
}

/** Creates an article, or updates `article` from the version that it had when the editor opened. */
export function useSaveArticle(article: ArticleDetail | undefined) {
  const queryClient = useQueryClient();
  const [openedArticle] = useState(article);
  const [requestId] = useState(randomUUID);

  return useMutation({
    async mutationFn({ content, shouldOverwrite }: ArticleSave) {
      if (!openedArticle) return (await createArticle({ body: { ...content, requestId } })).data;
      const path = { articleId: openedArticle.id };
      const { version } = shouldOverwrite ? (await getArticle({ path })).data : openedArticle;
      return (await updateArticle({ path, body: { ...content, version } })).data;
    },
    onSuccess(savedArticle) {
      queryClient.setQueryData(
        getArticleQueryKey({ path: { articleId: savedArticle.id } }),
        savedArticle,
      );
      void queryClient.invalidateQueries({ queryKey: listArticlesQueryKey() });
    },
  });
}

export function useDeleteArticle() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteArticleMutation(),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: listArticlesQueryKey() }),
    onError: showApiError,
  });
}
