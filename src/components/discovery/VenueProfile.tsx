import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VenueStampSummary } from '@/components/loyalty/VenueStampSummary';
import { ReportVenueButton } from '@/components/reports/ReportVenueButton';
import { Notice } from '@/components/shared/Notice';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { Screen } from '@/components/shared/Screen';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { VenueDetail } from '@/lib/api/generated';

import { VenueActionBar } from './VenueActionBar';
import { VenueAddressCard } from './VenueAddressCard';
import { VenueContactCard } from './VenueContactCard';
import { VenueDetailHeader } from './VenueDetailHeader';
import { VenueFeaturesCard } from './VenueFeaturesCard';
import { VenueGallery } from './VenueGallery';
import { VenueHoursCard } from './VenueHoursCard';
import { VenueIntroduction } from './VenueIntroduction';
import { VenueMenusCard } from './VenueMenusCard';
import { VenueRatingCard } from './VenueRatingCard';

interface VenueProfileProps {
  venue: VenueDetail;
  distanceKm?: number;
  hasRefreshFailed: boolean;
  onRefresh: () => Promise<unknown>;
}

const GALLERY_ASPECT_RATIO = 4 / 3;
/** The header's height plus the overlap of the content on the gallery. */
const GALLERY_COVERED_HEIGHT = 88;

export function VenueProfile({
  venue,
  distanceKm,
  hasRefreshFailed,
  onRefresh,
}: VenueProfileProps) {
  const { t } = useTranslation('discovery');
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeaderOverPhoto, setIsHeaderOverPhoto] = useState(true);
  const visibleGalleryHeight = Math.round(width / GALLERY_ASPECT_RATIO);

  return (
    <Screen footer={<VenueActionBar venue={venue} />}>
      <VenueDetailHeader venue={venue} isOverPhoto={isHeaderOverPhoto} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsHeaderOverPhoto(contentOffset.y < visibleGalleryHeight - GALLERY_COVERED_HEIGHT)
        }
      >
        <VenueGallery
          photos={venue.photos}
          width={width}
          height={visibleGalleryHeight + insets.top}
        />
        <View className="-mt-6 gap-3 rounded-t-sheet bg-background px-4 pb-6 pt-8">
          <RatingBadge
            rating={venue.rating}
            verifiedUntil={venue.verifiedUntil}
            className="absolute -top-3.5 left-5"
          />
          {!venue.isAvailable && (
            <Notice
              icon="eye-outline"
              title={t('preview.title')}
              message={venue.status === 'draft' ? t('preview.draft') : t('preview.hidden')}
              className="mb-2"
            />
          )}
          {(!isOnline || hasRefreshFailed) && (
            <Notice
              icon="cloud-offline-outline"
              message={isOnline ? t('detail.refreshFailed') : t('detail.offline')}
              className="mb-2"
            />
          )}
          <VenueIntroduction venue={venue} distanceKm={distanceKm} />
          <VenueRatingCard venue={venue} />
          <VenueFeaturesCard venue={venue} />
          {venue.stampCardTemplate && (
            <VenueStampSummary venueId={venue.id} template={venue.stampCardTemplate} />
          )}
          <VenueMenusCard menus={venue.menus} />
          <VenueHoursCard hours={venue.hours} />
          <VenueAddressCard venue={venue} />
          <VenueContactCard venue={venue} />
          {venue.isAvailable && <ReportVenueButton venueId={venue.id} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
