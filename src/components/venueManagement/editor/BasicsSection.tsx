import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FormTextField } from '@/components/shared/FormTextField';
import { VENUE_TYPE_ICONS, VENUE_TYPES } from '@/lib/venueAttributes';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/lib/venueForm';

import type { SectionProps } from './sectionProps';

export function BasicsSection({ control }: SectionProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const { field: typeField } = useController({ control, name: 'type' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        maxCharacters={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceChips
        label={t('editor.type')}
        options={VENUE_TYPES.map((value) => ({
          value,
          label: t(`common:venueTypes.${value}`),
          icon: VENUE_TYPE_ICONS[value],
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        maxCharacters={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
