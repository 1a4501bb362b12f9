import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/shared/Avatar';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { useRemoveMember } from '@/hooks/venueManagement/useVenueTeam';
import type { TeamMember } from '@/lib/api/generated';
import { formatDate } from '@/lib/formatters';

interface MemberRowProps {
  venueId: string;
  member: TeamMember;
}

export function MemberRow({ venueId, member }: MemberRowProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const removal = useRemoveMember(venueId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const name = member.displayName ?? t('team.unnamed');

  return (
    <View className="flex-row items-center gap-3 py-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="label">{member.isCurrentUser ? t('team.you', { name }) : name}</Text>
        <Text variant="caption" color="textMuted">
          {t('team.memberSummary', {
            role: t(`roles.${member.role}`),
            date: formatDate(member.createdAt),
          })}
        </Text>
      </View>
      {!member.isCurrentUser && (
        <IconButton
          icon="person-remove-outline"
          label={t('team.removeLabel', { name })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        isOpen={isConfirming}
        tone="error"
        icon="person-remove-outline"
        title={t('team.removeTitle', { name })}
        message={t('team.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isLoading={removal.isPending}
        onConfirm={() =>
          removal.mutate({ path: { venueId, memberId: member.id } }, { onSettled: closeDialog })
        }
        onClose={closeDialog}
      />
    </View>
  );
}
