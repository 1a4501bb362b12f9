import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardChangesDialog({ isOpen, onClose, onDiscard }: DiscardChangesDialogProps) {
  const { t } = useTranslation('common');
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      tone="error"
      icon="create-outline"
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={onDiscard}
    />
  );
}
