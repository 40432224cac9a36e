import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { createStore, type AppStore } from '@/store/createStore';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services; store: AppStore };

async function runStartup(loadServices: () => Promise<Services>): Promise<Startup> {
  try {
    const services = await loadServices();
    return { status: 'ready', services, store: await createStore(services) };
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
