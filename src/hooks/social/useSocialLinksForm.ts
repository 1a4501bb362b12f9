import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SocialPlatform, SocialSettings, SocialUrls } from '@/lib/api/generated';
import { updateSocialLinksMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';

import { useStoreSocialLinks } from './useSocialLinks';

export type SocialLinksFormValues = Record<SocialPlatform, string>;

const PLAIN_LINK_PLATFORMS: SocialPlatform[] = ['instagram', 'tiktok', 'x', 'other'];

function toFormValues(urls: SocialUrls): SocialLinksFormValues {
  return {
    meta: urls.meta ?? '',
    instagram: urls.instagram ?? '',
    tiktok: urls.tiktok ?? '',
    x: urls.x ?? '',
    other: urls.other ?? '',
  };
}

export function useSocialLinksForm(venueId: string, settings: SocialSettings) {
  const { t } = useTranslation('social');
  const storeSocialLinks = useStoreSocialLinks(venueId);
  // A sync refetches the settings, which must not replace what the owner is typing.
  const form = useForm({
    values: toFormValues(settings.urls),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  const mutation = useMutation({
    ...updateSocialLinksMutation(),
    onSuccess: (savedSettings) => {
      form.reset(toFormValues(savedSettings.urls), { keepDirtyValues: false, keepErrors: false });
      storeSocialLinks(savedSettings);
      showSuccessToast(t('links.saved'));
    },
    onError: (error) => showFormErrors(error, form),
  });

  // A connected Page supplies the Facebook link.
  const platforms: SocialPlatform[] = settings.metaConnection
    ? PLAIN_LINK_PLATFORMS
    : ['meta', ...PLAIN_LINK_PLATFORMS];
  const { dirtyFields } = form.formState;
  const changedPlatforms = platforms.filter((platform) => dirtyFields[platform]);

  const saveLinks = form.handleSubmit((values) => {
    const body = Object.fromEntries(
      changedPlatforms.map((platform) => [platform, values[platform]]),
    );
    mutation.mutate({ path: { venueId }, body });
  });

  return {
    control: form.control,
    platforms,
    hasChanges: changedPlatforms.length > 0,
    isSaving: mutation.isPending,
    saveLinks,
  };
}
