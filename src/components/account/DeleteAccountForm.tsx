import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { ListGroup } from '@/components/shared/ListGroup';
import { Notice } from '@/components/shared/Notice';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { BlockingVenueList } from '@/components/venueManagement/BlockingVenueList';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useBlockingVenues } from '@/hooks/venueManagement/useBlockingVenues';

import { DeletionSummary } from './DeletionSummary';
import { DownloadDataRow } from './DownloadDataRow';

interface DeleteAccountFormProps {
  header: ReactNode;
  email: string;
}

export function DeleteAccountForm({ header, email }: DeleteAccountFormProps) {
  const { t } = useTranslation('account');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount();
  // The server checks again, so deletion stays available when this list fails to load.
  const blockingVenuesQuery = useBlockingVenues();
  const blockingVenues = blockingVenuesQuery.data?.items ?? [];
  const isBlocked = blockingVenues.length > 0;

  const deleteAccount = () =>
    deletion.mutate(
      {},
      {
        onError: () => void blockingVenuesQuery.refetch(),
        onSettled: () => setIsDialogOpen(false),
      },
    );

  const footer = (
    <ActionBar>
      <Button
        label={t('deletion.action')}
        variant="destructive"
        disabled={isBlocked}
        isLoading={blockingVenuesQuery.isLoading}
        onPress={() => setIsDialogOpen(true)}
        className="flex-1"
      />
    </ActionBar>
  );

  return (
    <ScrollScreen header={header} footer={footer} onRefresh={blockingVenuesQuery.refetch}>
      {isBlocked && (
        <>
          <Notice
            title={t('deletion.blockedTitle', { count: blockingVenues.length })}
            message={t('deletion.blockedMessage', { count: blockingVenues.length })}
          />
          <BlockingVenueList venues={blockingVenues} />
        </>
      )}
      <DeletionSummary />
      <ListGroup>
        <DownloadDataRow />
      </ListGroup>
      <Dialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        tone="error"
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        isLoading={deletion.isPending}
        onConfirm={deleteAccount}
      />
    </ScrollScreen>
  );
}
