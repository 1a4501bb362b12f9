import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { MemberVenue, VenueStatus, VerificationState } from '@/lib/api/generated';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<VenueStatus | 'hiddenByReviewer', Tone> = {
  draft: 'neutral',
  published: 'primary',
  hidden: 'accent',
  hiddenByReviewer: 'error',
};

const VERIFICATION_TONES: Record<VerificationState, Tone> = {
  none: 'neutral',
  submitted: 'accent',
  under_review: 'accent',
  verified: 'primary',
  rejected: 'error',
  expired: 'neutral',
};

/** The top of a venue's card: its cover, name, status and verification state. */
export function VenueHero({ venue }: { venue: MemberVenue }) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const status = venue.isHiddenByReviewer ? 'hiddenByReviewer' : venue.status;
  const { verificationState } = venue;
  const details = [t(`common:venueTypes.${venue.type}`), venue.postcode, t(`roles.${venue.role}`)];

  return (
    <View>
      <View className="overflow-hidden rounded-t-card">
        <Photo photo={venue.coverPhoto} size="card" className="aspect-[5/2] w-full" />
      </View>
      <View className="gap-1 p-4">
        <Text variant="title" numberOfLines={3}>
          {venue.name}
        </Text>
        <Text color="textMuted">{details.filter(Boolean).join(' · ')}</Text>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <StatusPill hasDot tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
          <StatusPill
            icon="leaf-outline"
            tone={VERIFICATION_TONES[verificationState]}
            label={t(`verificationStates.${verificationState}`)}
          />
        </View>
      </View>
    </View>
  );
}
