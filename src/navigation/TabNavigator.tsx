import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useStampCardCounts } from '@/hooks/loyalty/useStampCardCounts';
import type { RootScreenProps, TabParamList } from '@/lib/routeParams';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { DiscoverScreen } from '@/screens/discovery/DiscoverScreen';
import { FavouritesScreen } from '@/screens/favourites/FavouritesScreen';
import { StampCardsScreen } from '@/screens/loyalty/StampCardsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>) {
  const { t } = useTranslation('app');
  const { rewardCount } = useStampCardCounts();
  const requireSignIn = useRequireSignIn();
  const openScanner = () => requireSignIn(() => navigation.navigate('Scanner'));

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onScanPress={openScanner} />}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={{ title: t('tabs.discover') }}
      />
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={{ title: t('tabs.favourites') }}
      />
      <Tab.Screen
        name="StampCards"
        component={StampCardsScreen}
        options={{ title: t('tabs.stampCards'), tabBarBadge: rewardCount || undefined }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ title: t('tabs.profile') }} />
    </Tab.Navigator>
  );
}
