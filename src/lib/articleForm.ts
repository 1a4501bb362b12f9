import { z } from 'zod/v3';

import { ARTICLE_TOPICS } from './articleTopics';
import { i18n } from './i18n';

export const MAX_TITLE_LENGTH = 120;
export const MAX_SUMMARY_LENGTH = 200;
export const MAX_BODY_LENGTH = 20_000;

/** Checks only what the request needs to be well formed. The server checks lengths and the body. */
export const articleFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { message: i18n.t('articles:editor.titleRequired') }),
  topic: z.enum(ARTICLE_TOPICS, { message: i18n.t('articles:editor.topicRequired') }),
  summary: z.string(),
  body: z.string(),
});

export type ArticleFormValues = z.infer<typeof articleFormSchema>;
