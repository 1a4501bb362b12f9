import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { SaveAction } from '@/hooks/venueManagement/useVenueEditor';

interface EditorActionsProps {
  canPublish: boolean;
  isDraft: boolean;
  pendingAction: SaveAction | null;
  onSubmit: (action: SaveAction) => void;
}

export function EditorActions({
  canPublish,
  isDraft,
  pendingAction,
  onSubmit,
}: EditorActionsProps) {
  const { t } = useTranslation(['venueManagement', 'common']);

  return (
    <>
      <Button
        label={canPublish && isDraft ? t('editor.saveDraft') : t('common:actions.save')}
        variant={canPublish ? 'neutral' : 'primary'}
        className="flex-1"
        isLoading={pendingAction === 'save'}
        disabled={pendingAction === 'publish'}
        onPress={() => onSubmit('save')}
      />
      {canPublish && (
        <Button
          label={t('dashboard.publish')}
          className="flex-1"
          isLoading={pendingAction === 'publish'}
          disabled={pendingAction === 'save'}
          onPress={() => onSubmit('publish')}
        />
      )}
    </>
  );
}
