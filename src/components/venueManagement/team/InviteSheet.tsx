import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { useCreateInvite } from '@/hooks/venueManagement/useVenueTeam';
import type { MemberRole } from '@/lib/api/generated';

const ROLES = ['staff', 'owner'] as const satisfies MemberRole[];

interface InviteSheetProps {
  venueId: string;
  onClose: () => void;
}

export function InviteSheet({ venueId, onClose }: InviteSheetProps) {
  const { t } = useTranslation('venueManagement');
  const [role, setRole] = useState<MemberRole>('staff');
  const creation = useCreateInvite(venueId);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('team.invite')}
      description={t('team.inviteDescription')}
    >
      <ChoiceChips
        label={t('team.inviteRole')}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <Notice
        tone={role === 'owner' ? 'accent' : 'neutral'}
        message={t(`roleDescriptions.${role}`)}
      />
      <Button
        label={t('team.inviteConfirm')}
        isLoading={creation.isPending}
        onPress={() =>
          creation.mutate({ path: { venueId }, body: { role } }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
