import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './services/browserServices';
import { createPhoneServices } from './services/phoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

export function DevApp() {
  return <App services={services} />;
}
