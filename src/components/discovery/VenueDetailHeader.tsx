import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/shared/BackButton';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import type { VenueDetail } from '@/lib/api/generated';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

interface VenueDetailHeaderProps {
  venue: VenueDetail;
  /** The header is transparent over the photo, and opaque with the venue's name below it. */
  isOverPhoto: boolean;
}

export function VenueDetailHeader({ venue, isOverPhoto }: VenueDetailHeaderProps) {
  const { t } = useTranslation('discovery');
  const { sharing } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const buttonVariant = isOverPhoto ? 'surface' : 'neutral';

  const shareVenue = () =>
    sharing
      .shareText(t('detail.shareMessage', { name: venue.name, url: venue.shareUrl }))
      .catch(() => showErrorToast(t('detail.shareFailed')));

  return (
    <View
      pointerEvents={isOverPhoto ? 'box-none' : 'auto'}
      className={clsx(
        'absolute inset-x-0 top-0 z-10 border-b',
        isOverPhoto ? 'border-border/0 bg-surface/0' : 'border-border bg-surface',
      )}
      style={{ paddingTop: insets.top }}
    >
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        className="min-h-16 flex-row items-center justify-between gap-3 px-4"
      >
        <BackButton variant={buttonVariant} />
        {!isOverPhoto && (
          <Text variant="heading" numberOfLines={1} className="flex-1 text-center">
            {venue.name}
          </Text>
        )}
        {venue.isAvailable ? (
          <IconButton
            icon="share-outline"
            variant={buttonVariant}
            label={t('detail.share')}
            onPress={() => void shareVenue()}
          />
        ) : (
          <View className="w-11" />
        )}
      </View>
    </View>
  );
}
