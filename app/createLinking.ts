import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { Links } from '@/services/links/types';
import type { RootStackParamList } from '@/types/navigation';
import { isMonthDay } from '@/utils/dates';
import { DEEP_LINK_PREFIX } from '@/utils/deepLinks';

type Linking = LinkingOptions<RootStackParamList>;

const config: Linking['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Wheel: '', Shuffle: 'shuffle', Map: 'map', Playlist: 'playlist', Settings: 'settings' },
    },
    Day: 'day/:monthDay',
    MemoryDetail: 'memory/:memoryId',
    Search: 'search',
    Paywall: 'paywall',
  },
};

/** A link carries no query parameters into a screen, and an invalid one opens the Wheel. */
function parseLinkPath(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path.split('?')[0]!, config);
  const { monthDay } = (state?.routes.at(-1)?.params ?? {}) as { monthDay?: string };
  const isValid = state !== undefined && (monthDay === undefined || isMonthDay(monthDay));
  return isValid ? state : getStateFromPath('', config);
}

export function createLinking(links: Links): Linking {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config,
    // The iOS share extension opens the app with such a URL, which expo-share-intent handles.
    filter: (url) => !url.includes('dataUrl='),
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    getStateFromPath: parseLinkPath,
  };
}
