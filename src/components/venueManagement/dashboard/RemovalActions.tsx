import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useHideVenue } from '@/hooks/venueManagement/useVenueVisibility';
import type { ManagedVenue } from '@/lib/api/generated';

import { DeleteVenueDialog } from '../DeleteVenueDialog';

export function RemovalActions({ venue }: { venue: ManagedVenue }) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();
  const hiding = useHideVenue();
  const [openDialog, setOpenDialog] = useState<'hide' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <ListGroup>
        {venue.status === 'published' && (
          <ListRow
            icon="eye-off-outline"
            tone="neutral"
            title={t('manage.hide')}
            subtitle={t('manage.hideDescription')}
            onPress={() => setOpenDialog('hide')}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('manage.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      <Dialog
        isOpen={openDialog === 'hide'}
        tone="accent"
        icon="eye-off-outline"
        title={t('hideDialog.title')}
        message={t('hideDialog.message')}
        confirmLabel={t('hideDialog.confirm')}
        isLoading={hiding.isPending}
        onConfirm={() => hiding.mutate({ path: { venueId: venue.id } }, { onSettled: closeDialog })}
        onClose={closeDialog}
      />
      {openDialog === 'delete' && (
        <DeleteVenueDialog
          venue={venue}
          onClose={closeDialog}
          onDeleted={() => {
            closeDialog();
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
