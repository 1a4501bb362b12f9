import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import type { MemberVenue } from '@/lib/api/generated';

import { LeaveTeamRow } from '../team/LeaveTeamRow';
import { VenueHero } from '../VenueHero';
import { CounterButtons } from './CounterButtons';

export function StaffDashboard({ venue }: { venue: MemberVenue }) {
  const { t } = useTranslation('venueManagement');

  return (
    <>
      <Card padding="none">
        <VenueHero venue={venue} />
        <View className="gap-2.5 px-4 pb-4">
          <CounterButtons venueId={venue.id} isAvailable={venue.isAvailable} />
        </View>
      </Card>
      <Notice
        tone="neutral"
        title={t('dashboard.staffTitle')}
        message={t('dashboard.staffMessage')}
      />
      <LeaveTeamRow venueId={venue.id} venueName={venue.name} />
    </>
  );
}
