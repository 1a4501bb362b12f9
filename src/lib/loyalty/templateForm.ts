import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';

export const MIN_STAMPS_REQUIRED = 5;
export const MAX_STAMPS_REQUIRED = 12;
export const MAX_REWARD_TEXT_LENGTH = 80;

export const templateSchema = z.object({
  stampsRequired: z.number(),
  rewardText: z
    .string()
    .trim()
    .min(1, { message: i18n.t('loyalty:settings.rewardMissing') })
    .refine((text) => [...text].length <= MAX_REWARD_TEXT_LENGTH, {
      message: i18n.t('loyalty:settings.rewardTooLong', { maxLength: MAX_REWARD_TEXT_LENGTH }),
    }),
  active: z.boolean(),
});

export type TemplateValues = z.infer<typeof templateSchema>;

export const DEFAULT_TEMPLATE: TemplateValues = { stampsRequired: 8, rewardText: '', active: true };
