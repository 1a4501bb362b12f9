import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import type { ArticleFormValues } from '@/lib/articleForm';

import { ArticleContent } from './ArticleContent';

export function ArticlePreview({ values }: { values: ArticleFormValues }) {
  const { t } = useTranslation('articles');
  if (values.title.trim() === '' && values.body.trim() === '') {
    return (
      <EmptyState
        icon="eye-outline"
        title={t('editor.emptyPreview.title')}
        message={t('editor.emptyPreview.message')}
      />
    );
  }
  return <ArticleContent article={values} />;
}
