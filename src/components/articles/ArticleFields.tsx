import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FormTextField } from '@/components/shared/FormTextField';
import {
  MAX_BODY_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
  type ArticleFormValues,
} from '@/lib/articleForm';
import { ARTICLE_TOPIC_ICONS, ARTICLE_TOPICS } from '@/lib/articleTopics';

const BODY_FIELD_MIN_HEIGHT = 320;

export function ArticleFields({ control }: { control: Control<ArticleFormValues> }) {
  const { t } = useTranslation('articles');
  const topic = useController({ control, name: 'topic' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        maxCharacters={MAX_TITLE_LENGTH}
      />
      <ChoiceChips
        label={t('editor.topic')}
        options={ARTICLE_TOPICS.map((value) => ({
          value,
          label: t(`topics.${value}`),
          icon: ARTICLE_TOPIC_ICONS[value],
        }))}
        value={topic.field.value}
        onChange={topic.field.onChange}
        error={topic.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="summary"
        multiline
        label={t('editor.summary')}
        hint={t('editor.summaryHint')}
        maxCharacters={MAX_SUMMARY_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        multiline
        label={t('editor.body')}
        hint={t('editor.bodyHint')}
        maxCharacters={MAX_BODY_LENGTH}
        inputStyle={{ minHeight: BODY_FIELD_MIN_HEIGHT }}
      />
    </>
  );
}
