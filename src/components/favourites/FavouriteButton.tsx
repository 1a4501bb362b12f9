import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useDelayedChangeCount } from '@/hooks/favourites/useDelayedChangeCount';
import { useIsFavourite } from '@/hooks/favourites/useIsFavourite';
import type { VenueSummary } from '@/lib/api/generated';
import { useServices } from '@/services/ServicesContext';
import { usePendingFavouritesStore } from '@/stores/pendingFavourites';

interface FavouriteButtonProps {
  venue: VenueSummary;
  variant: 'card' | 'bar';
}

export function FavouriteButton({ venue, variant }: FavouriteButtonProps) {
  const { t } = useTranslation('favourites');
  const { haptics } = useServices();
  const requireSignIn = useRequireSignIn();
  const queueChange = usePendingFavouritesStore((state) => state.queueChange);
  const isFavourite = useIsFavourite(venue.id);
  const isDelayed = useDelayedChangeCount(venue.id) > 0;

  const toggleFavourite = () => {
    haptics.playHaptic('selection');
    requireSignIn(() => queueChange(venue, !isFavourite));
  };

  return (
    <View>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t(isFavourite ? 'removeLabel' : 'saveLabel', { name: venue.name })}
        color={isFavourite ? 'favourite' : 'text'}
        variant={variant === 'bar' ? 'neutral' : 'surface'}
        size={variant === 'bar' ? 'large' : 'medium'}
        onPress={toggleFavourite}
      />
      {isDelayed && (
        <View
          accessible
          role="img"
          aria-label={t('pending')}
          pointerEvents="none"
          className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-accent"
        >
          <Icon name="sync" size={13} color="onAccent" />
        </View>
      )}
    </View>
  );
}
