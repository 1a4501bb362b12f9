import { useEffect } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { FormTextField } from '@/components/shared/FormTextField';
import { InfoCard } from '@/components/shared/InfoCard';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import type { ApplicationFormValues } from '@/hooks/verification/useApplicationForm';
import type { SustainabilityCategory } from '@/lib/api/generated';
import type { UploadState } from '@/lib/photoUploads';
import { CATEGORY_ICONS } from '@/lib/venueAttributes';

import { RubricDisclosure } from './RubricDisclosure';

const MAX_NOTE_LENGTH = 2000;
const MAX_PHOTO_COUNT = 6;

interface CategoryFormCardProps {
  control: Control<ApplicationFormValues>;
  category: SustainabilityCategory;
  index: number;
  /** Lets the form check for unfinished uploads before it saves or closes. Must be stable. */
  onUploadStateChange: (category: SustainabilityCategory, state: UploadState) => void;
}

export function CategoryFormCard({
  control,
  category,
  index,
  onUploadStateChange,
}: CategoryFormCardProps) {
  const { t } = useTranslation(['verification', 'common']);
  const { field } = useController({ control, name: `categories.${index}.photos` });
  const uploads = usePhotoUploads({
    purpose: 'evidence',
    maxCount: MAX_PHOTO_COUNT,
    photos: field.value,
    onChange: field.onChange,
  });
  const { isUploading, hasFailedUploads } = uploads;
  useEffect(
    () => onUploadStateChange(category, { isUploading, hasFailedUploads }),
    [onUploadStateChange, category, isUploading, hasFailedUploads],
  );

  const categoryName = t(`common:categories.${category}`);

  return (
    <InfoCard
      icon={CATEGORY_ICONS[category]}
      title={categoryName}
      subtitle={t(`common:categoryDescriptions.${category}`)}
    >
      <FormTextField
        control={control}
        name={`categories.${index}.note`}
        label={t('form.noteLabel', { category: categoryName })}
        placeholder={t(`form.placeholders.${category}`)}
        maxCharacters={MAX_NOTE_LENGTH}
        multiline
      />
      <PhotoStrip
        uploads={uploads}
        label={t('form.photosLabel', { category: categoryName })}
        hint={t(`form.photoHints.${category}`)}
      />
      <RubricDisclosure />
    </InfoCard>
  );
}
