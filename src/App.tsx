import '../global.css';
import '@/lib/i18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from '@/components/app/ApiProvider';
import { CrashBoundary } from '@/components/app/CrashBoundary';
import { ToastHost } from '@/components/shared/ToastHost';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useNavigationTheme } from '@/theme/navigationTheme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const navigationTheme = useNavigationTheme();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <KeyboardProvider>
              <ApiProvider>
                <NavigationContainer
                  linking={linking}
                  theme={navigationTheme}
                  onReady={() => SplashScreen.hide()}
                >
                  <BottomSheetModalProvider>
                    <RootNavigator />
                  </BottomSheetModalProvider>
                </NavigationContainer>
              </ApiProvider>
            </KeyboardProvider>
          </CrashBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
