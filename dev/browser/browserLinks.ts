import type { Links } from '@/services/links/types';

/** In the browser React Navigation takes deep links from the address bar. */
export const browserLinks: Links = {
  getInitialUrl: async () => null,
  subscribe: () => () => undefined,
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => console.info('A phone opens its system settings here.'),
};
