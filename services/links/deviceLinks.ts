import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

import type { Links } from './types';

export const deviceLinks: Links = {
  getInitialUrl: () => getInitialURL(),
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: () => openSettings(),
};
