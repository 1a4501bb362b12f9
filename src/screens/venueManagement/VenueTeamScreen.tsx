import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { InviteSheet } from '@/components/venueManagement/team/InviteSheet';
import { TeamOverview } from '@/components/venueManagement/team/TeamOverview';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import { useVenueTeam } from '@/hooks/venueManagement/useVenueTeam';
import type { RootScreenProps } from '@/lib/routeParams';

export function VenueTeamScreen({ route }: RootScreenProps<'VenueTeam'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('venueManagement');
  const query = useVenueTeam(venueId);
  const [isInviting, setIsInviting] = useState(false);

  const footer = query.data && (
    <ActionBar>
      <Button
        label={t('team.invite')}
        icon="person-add-outline"
        className="flex-1"
        onPress={() => setIsInviting(true)}
      />
    </ActionBar>
  );

  return (
    <VenueSignInGate title={t('team.title')}>
      <ScrollScreen
        header={<Header title={t('team.title')} subtitle={query.data?.venueName} />}
        footer={footer}
        onRefresh={query.refetch}
      >
        <QueryView query={query}>
          {(team) => <TeamOverview venueId={venueId} team={team} />}
        </QueryView>
      </ScrollScreen>
      {isInviting && <InviteSheet venueId={venueId} onClose={() => setIsInviting(false)} />}
    </VenueSignInGate>
  );
}
