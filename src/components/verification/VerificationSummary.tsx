import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { InfoCard } from '@/components/shared/InfoCard';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { Text } from '@/components/shared/Text';
import type { VenueVerification } from '@/lib/api/generated';
import {
  describeNextStep,
  describeTerm,
  getVerificationStatus,
  type VerificationStatus,
} from '@/lib/verificationStatus';
import type { Tone } from '@/theme/tones';

const STATUS_STYLES: Record<VerificationStatus, { icon: IconName; tone: Tone }> = {
  none: { icon: 'leaf-outline', tone: 'primary' },
  submitted: { icon: 'paper-plane-outline', tone: 'accent' },
  under_review: { icon: 'search-outline', tone: 'accent' },
  verified: { icon: 'shield-checkmark-outline', tone: 'primary' },
  rejected: { icon: 'close-circle-outline', tone: 'error' },
  revoked: { icon: 'close-circle-outline', tone: 'error' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
};

interface VerificationSummaryProps {
  verification: VenueVerification;
  overline?: string;
  children?: ReactNode;
}

export function VerificationSummary({
  verification,
  overline,
  children,
}: VerificationSummaryProps) {
  const { t } = useTranslation('verification');
  const status = getVerificationStatus(verification);

  return (
    <InfoCard
      {...STATUS_STYLES[status]}
      overline={overline}
      title={t(`status.${status}`)}
      subtitle={describeTerm(verification, t)}
    >
      <View className="gap-3">
        <RatingBadge rating={verification.rating} verifiedUntil={verification.verifiedUntil} />
        <Text color="textSecondary">{describeNextStep(verification, t)}</Text>
      </View>
      {children}
    </InfoCard>
  );
}
