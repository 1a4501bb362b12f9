import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import {
  DiscardChangesGuard,
  type DiscardChangesGuardHandle,
} from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { Notice } from '@/components/shared/Notice';
import { Stepper } from '@/components/shared/Stepper';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useTemplateMutation } from '@/hooks/loyalty/useStampCardSettings';
import type { StampCardSettings } from '@/lib/api/generated';
import { showFormErrors } from '@/lib/api/showErrors';
import {
  DEFAULT_TEMPLATE,
  MAX_REWARD_TEXT_LENGTH,
  MAX_STAMPS_REQUIRED,
  MIN_STAMPS_REQUIRED,
  templateSchema,
  type TemplateValues,
} from '@/lib/loyalty/templateForm';
import { showSuccessToast } from '@/lib/toast';

import { TemplatePreview } from './TemplatePreview';

interface TemplateFormProps {
  header: ReactNode;
  settings: StampCardSettings;
}

export function TemplateForm({
  header,
  settings: { venue, template, collectingCardCount },
}: TemplateFormProps) {
  const { t } = useTranslation(['loyalty', 'common']);
  const navigation = useNavigation();
  const guardRef = useRef<DiscardChangesGuardHandle>(null);
  const mutation = useTemplateMutation();
  const form = useForm<TemplateValues>({
    resolver: zodResolver(templateSchema),
    values: template ?? DEFAULT_TEMPLATE,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;

  function closeForm(): void {
    showSuccessToast(t('settings.saved'));
    guardRef.current?.allowLeaving();
    navigation.goBack();
  }

  function saveTemplate(body: TemplateValues): void {
    mutation.mutate(
      { path: { venueId: venue.id }, body },
      { onSuccess: closeForm, onError: (error) => showFormErrors(error, form) },
    );
  }

  return (
    <FormScreen
      header={header}
      actions={
        <Button
          className="flex-1"
          label={t('common:actions.save')}
          isLoading={mutation.isPending}
          onPress={() => form.handleSubmit(saveTemplate)()}
        />
      }
    >
      <TemplatePreview venue={venue} control={control} />
      <FormTextField
        control={control}
        name="rewardText"
        label={t('settings.rewardLabel')}
        placeholder={t('settings.rewardPlaceholder')}
        maxCharacters={MAX_REWARD_TEXT_LENGTH}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="stampsRequired"
        render={({ field }) => (
          <Stepper
            label={t('settings.stampsLabel')}
            hint={t('settings.stampsHint')}
            min={MIN_STAMPS_REQUIRED}
            max={MAX_STAMPS_REQUIRED}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <SwitchRow
            label={t('settings.activeLabel')}
            description={t('settings.activeDescription')}
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      {collectingCardCount > 0 && (
        <Notice message={t('settings.cardsInProgress', { count: collectingCardCount })} />
      )}
      <DiscardChangesGuard ref={guardRef} hasChanges={form.formState.isDirty} />
    </FormScreen>
  );
}
