import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FormTextField } from '@/components/shared/FormTextField';
import { useMenuNameForm } from '@/hooks/menus/useMenuNameForm';
import type { MenuDetail } from '@/lib/api/generated';
import { MAX_NAME_LENGTH } from '@/lib/venueForm';

import { MenuFormSheet } from './MenuFormSheet';

const SUGGESTION_KEYS = ['breakfast', 'lunch', 'dinner', 'drinks'] as const;

interface MenuNameSheetProps {
  venueId: string;
  /** Absent for a new menu. */
  menu?: MenuDetail;
  onClose: () => void;
}

export function MenuNameSheet({ venueId, menu, onClose }: MenuNameSheetProps) {
  const { t } = useTranslation(['menus', 'common']);
  const { form, isSaving, saveName } = useMenuNameForm(venueId, menu, onClose);
  const name = useWatch({ control: form.control, name: 'name' });
  const suggestions: string[] = SUGGESTION_KEYS.map((key) => t(`menu.suggestions.${key}`));

  return (
    <MenuFormSheet
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      title={t(menu ? 'menu.renameTitle' : 'menu.add')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('menu.name')}
        maxCharacters={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={isSaving ? undefined : saveName}
      />
      {!menu && (
        <ChoiceChips
          options={suggestions.map((label) => ({ value: label, label }))}
          value={name}
          onChange={(value) => form.setValue('name', value, { shouldValidate: true })}
        />
      )}
      <Button
        label={menu ? t('common:actions.save') : t('menu.create')}
        isLoading={isSaving}
        onPress={saveName}
      />
    </MenuFormSheet>
  );
}
