import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { FavouriteList } from '@/components/favourites/FavouriteList';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { useDelayedChangeCount } from '@/hooks/favourites/useDelayedChangeCount';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import { useIsSignedIn } from '@/stores/session';

export function FavouritesScreen() {
  const { t } = useTranslation('favourites');
  const isSignedIn = useIsSignedIn();
  const query = useFavourites();
  const delayedChangeCount = useDelayedChangeCount();

  return (
    <Screen
      header={<Header variant="tab" title={t('title')} />}
      offlineMessage={
        delayedChangeCount > 0 ? t('offlineChanges', { count: delayedChangeCount }) : undefined
      }
    >
      {isSignedIn ? (
        <QueryView query={query} skeleton={<SkeletonList className="p-4" />}>
          {(favourites) => <FavouriteList favourites={favourites} onRefresh={query.refetch} />}
        </QueryView>
      ) : (
        <SignInPrompt
          icon="heart-outline"
          title={t('signedOut.title')}
          message={t('signedOut.message')}
        />
      )}
    </Screen>
  );
}
