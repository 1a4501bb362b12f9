import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Field } from '@/components/shared/Field';
import { FormTextField } from '@/components/shared/FormTextField';
import { MultiChoiceChips } from '@/components/shared/MultiChoiceChips';
import { SwitchRow } from '@/components/shared/SwitchRow';
import type { DishRequest, DishTag } from '@/lib/api/generated';
import { ALLERGEN_MODES, MAX_DISH_DESCRIPTION_LENGTH, type DishFormValues } from '@/lib/dishForm';
import { ALLERGENS, DISH_TAGS } from '@/lib/venueAttributes';
import { MAX_NAME_LENGTH } from '@/lib/venueForm';

export function DishFields({
  control,
}: {
  control: Control<DishFormValues, unknown, DishRequest>;
}) {
  const { t } = useTranslation(['menus', 'common']);
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: allergenMode } = useController({ control, name: 'allergenMode' });
  const { field: allergens, fieldState } = useController({ control, name: 'allergens' });

  const setTag = (tag: DishTag, isSelected: boolean) =>
    tags.onChange(
      DISH_TAGS.filter((item) => (item === tag ? isSelected : tags.value.includes(item))),
    );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('dish.name')}
        maxCharacters={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('dish.price')}
        prefix="£"
        placeholder="0.00"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('dish.description')}
        placeholder={t('dish.descriptionPlaceholder')}
        maxCharacters={MAX_DISH_DESCRIPTION_LENGTH}
        multiline
      />
      <Field label={t('dish.tags')}>
        <View className="gap-1 rounded-control border border-border px-4 py-2">
          {DISH_TAGS.map((tag) => (
            <SwitchRow
              key={tag}
              label={t(`common:dishTags.${tag}`)}
              description={t(`dish.tagDescriptions.${tag}`)}
              value={tags.value.includes(tag)}
              onValueChange={(isSelected) => setTag(tag, isSelected)}
            />
          ))}
        </View>
      </Field>
      <ChoiceChips
        label={t('dish.allergens')}
        options={ALLERGEN_MODES.map((value) => ({
          value,
          label: t(`dish.allergenModes.${value}`),
        }))}
        value={allergenMode.value}
        onChange={allergenMode.onChange}
      />
      {allergenMode.value === 'contains' && (
        <MultiChoiceChips
          label={t('dish.allergenList')}
          options={ALLERGENS.map((value) => ({ value, label: t(`common:allergens.${value}`) }))}
          value={allergens.value}
          onChange={allergens.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
