import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/shared/ListGroup';
import { Notice } from '@/components/shared/Notice';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { VenueTeam } from '@/lib/api/generated';

import { InviteCard } from './InviteCard';
import { LeaveTeamRow } from './LeaveTeamRow';
import { MemberRow } from './MemberRow';

interface TeamOverviewProps {
  venueId: string;
  team: VenueTeam;
}

export function TeamOverview({
  venueId,
  team: { venueName, members, invites },
}: TeamOverviewProps) {
  const { t } = useTranslation('venueManagement');
  const hasOtherOwner = members.some((member) => member.role === 'owner' && !member.isCurrentUser);

  return (
    <>
      {invites.length > 0 && <SectionHeader title={t('team.invitesTitle')} />}
      {invites.map((invite) => (
        <InviteCard key={invite.id} venueId={venueId} venueName={venueName} invite={invite} />
      ))}
      <SectionHeader title={t('team.membersTitle')} />
      <ListGroup>
        {members.map((member) => (
          <MemberRow key={member.id} venueId={venueId} member={member} />
        ))}
      </ListGroup>
      {hasOtherOwner ? (
        <LeaveTeamRow venueId={venueId} venueName={venueName} />
      ) : (
        <Notice
          tone="neutral"
          icon="swap-horizontal-outline"
          title={t('team.transferTitle')}
          message={t('team.transferMessage')}
        />
      )}
    </>
  );
}
