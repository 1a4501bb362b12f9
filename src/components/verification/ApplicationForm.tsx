import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { DiscardChangesGuard } from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { Text } from '@/components/shared/Text';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useApplicationForm } from '@/hooks/verification/useApplicationForm';
import type { VenueVerification } from '@/lib/api/generated';
import { formatDate } from '@/lib/formatters';
import { confirmUploadsFinished } from '@/lib/photoUploads';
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
  const uploadsRef = useRef<PhotoUploads[]>([]);

  const runAfterUploads = (action: () => Promise<void>) => {
    if (confirmUploadsFinished(uploadsRef.current)) void action();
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
            uploadsRef={(uploads) => {
              if (uploads) uploadsRef.current[index] = uploads;
            }}
          />
        ))}
      </View>
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </FormScreen>
  );
}
