import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { FavouriteList } from '@/components/favourites/FavouriteList';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useDelayedChangeCount } from '@/hooks/favourites/useDelayedChangeCount';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import { useIsSignedIn } from '@/stores/session';

export function FavouritesScreen() {
  const { t } = useTranslation('favourites');
  const isSignedIn = useIsSignedIn();
  const query = useFavourites();
  const delayedChangeCount = useDelayedChangeCount();

  const screenProps = {
    header: <Header variant="tab" title={t('title')} />,
    offlineMessage:
      delayedChangeCount > 0 ? t('offlineChanges', { count: delayedChangeCount }) : undefined,
  };

  if (isSignedIn && query.data) {
    return (
      <Screen {...screenProps}>
        <FavouriteList favourites={query.data} onRefresh={query.refetch} />
      </Screen>
    );
  }

  return (
    <ScrollScreen {...screenProps} hasTabBar>
      {isSignedIn ? (
        <QueryView query={query}>{() => null}</QueryView>
      ) : (
        <SignInPrompt
          icon="heart-outline"
          title={t('signedOut.title')}
          message={t('signedOut.message')}
        />
      )}
    </ScrollScreen>
  );
}
