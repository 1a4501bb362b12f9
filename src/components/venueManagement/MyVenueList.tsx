import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { MemberVenue } from '@/lib/api/generated';
import { spacing } from '@/theme/dimensions';

import { MyVenueCard } from './MyVenueCard';

interface MyVenueListProps {
  venues: MemberVenue[];
  onRefresh: () => Promise<unknown>;
}

export function MyVenueList({ venues, onRefresh }: MyVenueListProps) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      data={venues}
      keyExtractor={(venue) => venue.id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing[4], paddingBottom }}
      renderItem={({ item }) => (
        <View className="pb-4">
          <MyVenueCard venue={item} />
        </View>
      )}
      ListFooterComponent={
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={t('list.join')}
            subtitle={t('list.joinDescription')}
            onPress={() => navigation.navigate('JoinVenue')}
          />
        </ListGroup>
      }
    />
  );
}
