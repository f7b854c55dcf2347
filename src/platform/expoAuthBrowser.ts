import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './interfaces';

/** The `scheme` in app.json. The provider's redirect page forwards to a URL with this prefix. */
const CALLBACK_URL_PREFIX = 'tillway://oauth';

export const expoAuthBrowser: AuthBrowser = {
  async openAuthSession(url) {
    // An ephemeral session leaves no provider sign-in in the browser of a shared iOS device.
    const result = await openAuthSessionAsync(url, CALLBACK_URL_PREFIX, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
