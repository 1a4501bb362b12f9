import { Platform, View } from 'react-native';

import { App } from '@/App';

import { DemoAreaButton, observeLocation } from './DemoAreaButton';
import { createBrowserServices } from './services/browserServices';
import { createPhoneServices } from './services/phoneServices';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
const services = { ...platformServices, location: observeLocation(platformServices.location) };

export function DevApp() {
  return (
    <View className="flex-1">
      <App services={services} />
      <DemoAreaButton />
    </View>
  );
}
