import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getRefusal } from '@/lib/api/errors';
import type { ArticleDetail, ArticleStatus } from '@/lib/api/generated';
import { showFormErrors } from '@/lib/api/showErrors';
import { articleFormSchema, type ArticleFormValues } from '@/lib/articleForm';

import { useSaveArticle, type ArticleSave } from './useArticleMutations';

interface ArticleEditorOptions {
  article: ArticleDetail | undefined;
  onSaved(article: ArticleDetail): void;
  /** Called when a field needs the user's attention. */
  onInvalid(): void;
}

function isConflict(error: unknown): boolean {
  return getRefusal(error)?.code === 'article_changed';
}

export function useArticleEditor({ article, onSaved, onInvalid }: ArticleEditorOptions) {
  const form = useForm<ArticleFormValues>({
    resolver: zodResolver(articleFormSchema),
    defaultValues: {
      title: article?.title ?? '',
      topic: article?.topic,
      summary: article?.summary ?? '',
      body: article?.body ?? '',
    },
  });
  const mutation = useSaveArticle(article);

  function sendArticle(save: ArticleSave) {
    mutation.mutate(save, {
      onSuccess: onSaved,
      onError(error) {
        if (isConflict(error)) return;
        if (getRefusal(error)?.fieldErrors) onInvalid();
        showFormErrors(error, form);
      },
    });
  }

  return {
    form,
    savingStatus: mutation.isPending ? mutation.variables.content.status : null,
    hasConflict: isConflict(mutation.error),
    dismissConflict: mutation.reset,
    saveArticle: (status: ArticleStatus) =>
      void form.handleSubmit(
        (values) => sendArticle({ content: { ...values, status } }),
        onInvalid,
      )(),
    overwriteArticle: () => {
      if (mutation.variables) sendArticle({ ...mutation.variables, shouldOverwrite: true });
    },
  };
}
