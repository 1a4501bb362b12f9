import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { useDeleteArticle } from '@/hooks/articles/useArticleMutations';

interface DeleteArticleButtonProps {
  articleId: string;
  onDeleted: () => void;
}

export function DeleteArticleButton({ articleId, onDeleted }: DeleteArticleButtonProps) {
  const { t } = useTranslation(['articles', 'common']);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteArticle();
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('deletion.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        icon="trash-outline"
        tone="error"
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate({ path: { articleId } }, { onSuccess: onDeleted, onSettled: closeDialog })
        }
      />
    </>
  );
}
