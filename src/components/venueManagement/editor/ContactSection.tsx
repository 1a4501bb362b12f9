import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/shared/FormTextField';

import type { SectionProps } from './sectionProps';

export function ContactSection({ control }: SectionProps) {
  const { t } = useTranslation('venueManagement');

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t('editor.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="website"
        label={t('editor.website')}
        placeholder={t('editor.websitePlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
