import { useTranslation } from 'react-i18next';

import { FavouriteButton } from '@/components/favourites/FavouriteButton';
import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import type { VenueDetail } from '@/lib/api/generated';
import { openUrl } from '@/lib/openUrl';
import { buildDirectionsUrl, formatAddress } from '@/lib/venueLinks';

export function VenueActionBar({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('discovery');
  const address = formatAddress(venue);
  return (
    <ActionBar>
      <Button
        icon="navigate"
        label={t('detail.directions')}
        disabled={!address}
        onPress={() => void openUrl(buildDirectionsUrl(address))}
        className="flex-1"
      />
      {venue.isAvailable && <FavouriteButton venue={venue} variant="bar" />}
    </ActionBar>
  );
}
