import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { DiscardChangesDialog } from '@/components/shared/DiscardChangesDialog';
import { FormTextField } from '@/components/shared/FormTextField';
import { Sheet } from '@/components/shared/Sheet';
import { useMenuNameForm } from '@/hooks/menus/useMenuNameForm';
import type { MenuDetail } from '@/lib/api/generated';
import { MAX_NAME_LENGTH } from '@/lib/venueForm';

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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;

  return (
    <>
      {' '}
      <Sheet
        isOpen
        isDismissible={!isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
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
      </Sheet>
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
