import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/shared/FormTextField';
import { MultiChoiceChips } from '@/components/shared/MultiChoiceChips';
import { Text } from '@/components/shared/Text';
import { CATEGORIES, FEATURES_BY_CATEGORY } from '@/lib/venueAttributes';
import { MAX_FEATURE_NOTE_LENGTH } from '@/lib/venueForm';

import type { SectionProps } from './sectionProps';

export function FeaturesSection({ control }: SectionProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const { field } = useController({ control, name: 'features' });

  return (
    <>
      <Text color="textSecondary">{t('editor.featuresHint')}</Text>
      {CATEGORIES.map((category) => (
        <MultiChoiceChips
          key={category}
          label={t(`common:categories.${category}`)}
          options={FEATURES_BY_CATEGORY[category].map((value) => ({
            value,
            label: t(`common:features.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      ))}
      <FormTextField
        control={control}
        name="featureNote"
        label={t('editor.featureNote')}
        placeholder={t('editor.featureNotePlaceholder')}
        maxCharacters={MAX_FEATURE_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
