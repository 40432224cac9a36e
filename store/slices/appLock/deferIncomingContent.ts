import type { Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import type { RootState } from '../../types';
import { selectIsCovered } from './appLockSlice';

type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

/** Returns `services` whose deep links and opened notifications wait, in order, while the app is covered. */
export function deferIncomingContent(
  services: Services,
  store: Pick<Store<RootState>, 'getState' | 'subscribe'>,
): Services {
  const { links, notifications } = services;

  function runWhenUncovered(callback: () => void): void {
    if (!selectIsCovered(store.getState())) return callback();
    const unsubscribe = store.subscribe(() => {
      if (selectIsCovered(store.getState())) return;
      unsubscribe();
      // Not inside the dispatch: `callback` can dispatch, which would notify this subscriber's successors first.
      void Promise.resolve().then(callback);
    });
  }

  function deferEvents<Value>(subscribe: Subscribe<Value>): Subscribe<Value> {
    return (listener) => subscribe((value) => runWhenUncovered(() => listener(value)));
  }

  // After a locked launch the navigator mounts late, so a link that arrives until then becomes its initial URL.
  let earlyUrl: string | null = null;
  const stopRecordingUrls = links.subscribe((url) => (earlyUrl = url));

  async function getInitialUrl(): Promise<string | null> {
    stopRecordingUrls();
    return earlyUrl ?? links.getInitialUrl();
  }

  return {
    ...services,
    links: { ...links, getInitialUrl, subscribe: deferEvents(links.subscribe) },
    notifications: { ...notifications, subscribe: deferEvents(notifications.subscribe) },
  };
}
