import { registerRootComponent } from 'expo';
import * as WebBrowser from 'expo-web-browser';

import { DevApp } from './DevApp';

// In the browser preview, the sign-in popup loads this page and passes its URL to the opener.
if (WebBrowser.maybeCompleteAuthSession().type !== 'success') {
  registerRootComponent(DevApp);
}
