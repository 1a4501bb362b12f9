import { useIsRestoring } from '@tanstack/react-query';

import { useSessionLifecycle } from '@/hooks/auth/useSessionLifecycle';
import { useFavouriteSync } from '@/hooks/favourites/useFavouriteSync';
import { useLiveConnection } from '@/hooks/liveUpdates/useLiveConnection';
import { useSessionStore } from '@/stores/session';
import { useAppFonts } from '@/theme/fonts';

import { accountRoutes } from './routes/accountRoutes';
import { articlesRoutes } from './routes/articlesRoutes';
import { authRoutes } from './routes/authRoutes';
import { discoveryRoutes } from './routes/discoveryRoutes';
import { loyaltyRoutes } from './routes/loyaltyRoutes';
import { menusRoutes } from './routes/menusRoutes';
import { reportsRoutes } from './routes/reportsRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { venueManagementRoutes } from './routes/venueManagementRoutes';
import { verificationRoutes } from './routes/verificationRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  useSessionLifecycle();
  useFavouriteSync();
  useLiveConnection();

  const areFontsReady = useAppFonts();
  const isRestoringCache = useIsRestoring();
  const isRestoringSession = useSessionStore((state) => state.status === 'restoring');
  const hasSeenWelcome = useSessionStore((state) => state.hasSeenWelcome);

  // The splash screen stays up until the navigator mounts.
  if (!areFontsReady || isRestoringCache || isRestoringSession) return null;

  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountRoutes}
      {articlesRoutes}
      {authRoutes}
      {discoveryRoutes}
      {loyaltyRoutes}
      {menusRoutes}
      {reportsRoutes}
      {socialRoutes}
      {venueManagementRoutes}
      {verificationRoutes}
    </Stack.Navigator>
  );
}
