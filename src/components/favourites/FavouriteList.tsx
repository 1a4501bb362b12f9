import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { useUndoableRemoval } from '@/hooks/favourites/useUndoableRemoval';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { FavouriteVenue } from '@/lib/api/generated';
import { spacing } from '@/theme/dimensions';

import { FavouriteRow } from './FavouriteRow';
import { UndoBar } from './UndoBar';

interface FavouriteListProps {
  favourites: FavouriteVenue[];
  onRefresh: () => Promise<unknown>;
}

export function FavouriteList({ favourites, onRefresh }: FavouriteListProps) {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding({ hasTabBar: true });
  const refreshControl = useRefreshControl(onRefresh);
  const { removedVenue, removeFavourite, undoRemoval, confirmRemoval } = useUndoableRemoval();
  const listRef = useRef<FlashListRef<FavouriteVenue>>(null);
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        data={favourites}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item: { venue } }) => (
          <View className="px-4 pb-3">
            <FavouriteRow venue={venue} onRemove={() => removeFavourite(venue)} />
          </View>
        )}
        // Keeping the position would leave a newly saved venue above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingTop: spacing[4], paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            icon="heart-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
      {removedVenue && (
        <UndoBar
          key={removedVenue.id}
          message={t('removed', { name: removedVenue.name })}
          onUndo={undoRemoval}
          onTimeout={confirmRemoval}
        />
      )}
    </>
  );
}
