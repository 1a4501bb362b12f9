import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { DiscardChangesGuard } from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { Text } from '@/components/shared/Text';
import { useApplicationForm } from '@/hooks/verification/useApplicationForm';
import type { VenueVerification, SustainabilityCategory } from '@/lib/api/generated';
import { formatDate } from '@/lib/formatters';
import { confirmUploadsFinished, type UploadState } from '@/lib/photoUploads';
import { CATEGORIES } from '@/lib/venueAttributes';

import { CategoryFormCard } from './CategoryFormCard';
import { VerificationOverview } from './VerificationOverview';

interface ApplicationFormProps {
  header: ReactNode;
  venueId: string;
  verification: VenueVerification;
}

export function ApplicationForm({ header, venueId, verification }: ApplicationFormProps) {
  const { t } = useTranslation('verification');
  const form = useApplicationForm(venueId, verification);
  const [uploadStateByCategory, setUploadStateByCategory] = useState<Record<string, UploadState>>(
    {},
  );
  const storeUploadState = useCallback(
    (category: SustainabilityCategory, state: UploadState) =>
      setUploadStateByCategory((states) => ({ ...states, [category]: state })),
    [],
  );
  const uploadStates = Object.values(uploadStateByCategory);
  const hasUnfinishedUploads = uploadStates.some(
    (state) => state.isUploading || state.hasFailedUploads,
  );

  const runAfterUploads = (action: () => Promise<void>) => {
    if (confirmUploadsFinished(uploadStates)) void action();
  };

  const actions = (
    <>
      <Button
        label={t('form.saveDraft')}
        variant="neutral"
        className="flex-1"
        isLoading={form.isSaving}
        disabled={form.isSubmitting}
        onPress={() => runAfterUploads(form.saveDraft)}
      />
      {verification.submissionOpensOn ? (
        <Text variant="label" color="textSecondary" className="flex-1 text-center">
          {t('form.opensOn', { date: formatDate(verification.submissionOpensOn) })}
        </Text>
      ) : (
        <Button
          label={t('form.submit')}
          className="flex-1"
          isLoading={form.isSubmitting}
          disabled={form.isSaving}
          onPress={() => runAfterUploads(form.submitApplication)}
        />
      )}
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      <View className="gap-3">
        <VerificationOverview verification={verification} />
        <SectionHeader title={t('form.title')} description={t('form.description')} />
        {CATEGORIES.map((category, index) => (
          <CategoryFormCard
            key={category}
            control={form.control}
            category={category}
            index={index}
            onUploadStateChange={storeUploadState}
          />
        ))}
      </View>
      <DiscardChangesGuard hasChanges={form.hasChanges || hasUnfinishedUploads} />
    </FormScreen>
  );
}
