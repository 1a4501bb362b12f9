import { makeRedirectUri } from 'expo-auth-session';
import * as WebBrowser from 'expo-web-browser';

import type { AuthBrowser } from '../types';

export const authBrowser: AuthBrowser = {
  createRedirectUri: (path) => makeRedirectUri({ native: `fernfork://${path}`, path }),

  async openAuthSession(url, redirectUri) {
    // An ephemeral session skips the iOS consent alert. Our pages need no cookie from Safari.
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
