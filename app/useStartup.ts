import { useEffect, useState } from 'react';

import { trackSystemUi } from '@/services/lifecycle/trackSystemUi';
import type { Services } from '@/services/types';
import { createStore, type AppStore } from '@/store/createStore';
import { deferIncomingContent } from '@/store/slices/appLock/deferIncomingContent';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services; store: AppStore };

async function runStartup(loadServices: () => Promise<Services>): Promise<Startup> {
  try {
    const services = trackSystemUi(await loadServices());
    const store = await createStore(services);
    return { status: 'ready', services: deferIncomingContent(services, store), store };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Loads the services and the store. A failure is reported, and stored data is never reset. */
export function useStartup(loadServices: () => Promise<Services>): {
  startup: Startup;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void runStartup(loadServices).then(setStartup);
  }, [loadServices, attemptCount]);

  function retryStartup(): void {
    setStartup({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { startup, retryStartup };
}
