import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';
import { useRevokeInvite } from '@/hooks/venueManagement/useVenueTeam';
import type { TeamInvite } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/formatters';
import { formatInviteCode } from '@/lib/inviteCode';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

interface InviteCardProps {
  venueId: string;
  venueName: string;
  invite: TeamInvite;
}

export function InviteCard({ venueId, venueName, invite }: InviteCardProps) {
  const { t } = useTranslation('venueManagement');
  const { sharing } = useServices();
  const revocation = useRevokeInvite(venueId);
  const code = formatInviteCode(invite.code);

  const shareInvite = () =>
    sharing
      .shareText(t('team.shareMessage', { venueName, code }))
      .catch(() => showErrorToast(t('team.shareFailed')));

  return (
    <InfoCard
      icon="key-outline"
      tone="accent"
      title={t('team.inviteTitle', { role: t(`roles.${invite.role}`) })}
      subtitle={t('team.inviteExpiry', { date: formatDateTime(invite.expiresAt) })}
    >
      <View className="rounded-control bg-surface-muted px-2 py-3">
        <Text variant="code" selectable className="text-center">
          {code}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          label={t('team.revoke')}
          variant="neutral"
          size="small"
          className="flex-1"
          isLoading={revocation.isPending}
          onPress={() => revocation.mutate({ path: { venueId, inviteId: invite.id } })}
        />
        <Button
          label={t('team.share')}
          icon="share-outline"
          variant="tinted"
          size="small"
          className="flex-1"
          onPress={() => void shareInvite()}
        />
      </View>
    </InfoCard>
  );
}
