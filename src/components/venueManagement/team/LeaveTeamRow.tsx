import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useLeaveVenue } from '@/hooks/venueManagement/useVenueTeam';
import type { RootNavigation } from '@/lib/routeParams';

interface LeaveTeamRowProps {
  venueId: string;
  venueName: string;
}

export function LeaveTeamRow({ venueId, venueName }: LeaveTeamRowProps) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation<RootNavigation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  const leaving = useLeaveVenue(() => {
    closeDialog();
    // The venue's dashboard may lie under this screen, and is no longer accessible.
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'VenueDashboard' ? 2 : 1);
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="exit-outline"
          tone="error"
          title={t('team.leave')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <Dialog
        isOpen={isConfirming}
        tone="error"
        icon="exit-outline"
        title={t('team.leaveTitle', { name: venueName })}
        message={t('team.leaveMessage')}
        confirmLabel={t('team.leaveConfirm')}
        isLoading={leaving.isPending}
        onConfirm={() => leaving.mutate({ path: { venueId } }, { onError: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
