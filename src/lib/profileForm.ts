import { z } from 'zod/v3';

import type { PhotoUrls, ProfileUpdateRequest, UserProfile } from './api/generated';
import { i18n } from './i18n';

const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;

// Spreading a string counts Unicode code points, as the server does.
export const profileFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .refine((name) => [...name].length >= MIN_DISPLAY_NAME_LENGTH, {
      message: i18n.t('account:form.nameTooShort', { minLength: MIN_DISPLAY_NAME_LENGTH }),
    })
    .refine((name) => [...name].length <= MAX_DISPLAY_NAME_LENGTH, {
      message: i18n.t('account:form.nameTooLong', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
    }),
  homePostcode: z.string(),
  photos: z.array(z.custom<PhotoUrls>()),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function toProfileFormValues({
  displayName,
  homePostcode,
  photo,
}: UserProfile): ProfileFormValues {
  return {
    displayName: displayName ?? '',
    homePostcode: homePostcode ?? '',
    photos: photo ? [photo] : [],
  };
}

export function toProfileUpdate({ photos, ...fields }: ProfileFormValues): ProfileUpdateRequest {
  return { ...fields, photoId: photos[0]?.id ?? null };
}
