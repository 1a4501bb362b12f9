import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { DiscardChangesGuard } from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { useSocialLinksForm } from '@/hooks/social/useSocialLinksForm';
import type { SocialSettings } from '@/lib/api/generated';

interface SocialLinksFormProps {
  venueId: string;
  settings: SocialSettings;
  header: ReactNode;
  /** Shown above the link fields. */
  children: ReactNode;
}

export function SocialLinksForm({ venueId, settings, header, children }: SocialLinksFormProps) {
  const { t } = useTranslation('social');
  const { control, platforms, hasChanges, isSaving, saveLinks } = useSocialLinksForm(
    venueId,
    settings,
  );

  const saveButton = (
    <Button
      label={t('links.save')}
      onPress={() => void saveLinks()}
      isLoading={isSaving}
      className="flex-1"
    />
  );

  return (
    <FormScreen header={header} actions={hasChanges ? saveButton : undefined}>
      {children}
      <SectionHeader title={t('links.title')} description={t('links.description')} />
      {platforms.map((platform) => (
        <FormTextField
          key={platform}
          control={control}
          name={platform}
          label={t(`links.platforms.${platform}`)}
          placeholder={t(`links.placeholders.${platform}`)}
          editable={!isSaving}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </FormScreen>
  );
}
