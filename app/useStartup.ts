import { useEffect, useState } from 'react';

import { setSystemUiOpen } from '@/components/layout/useIsFirstModal';
import { trackSystemUi } from '@/services/lifecycle/trackSystemUi';
import type { Services } from '@/services/types';
import { createStore, type AppStore } from '@/store/createStore';
import { deferIncomingContent } from '@/store/slices/appLock/deferIncomingContent';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services; store: AppStore };

type LoadServices = () => Promise<Services>;

const servicesByLoader = new WeakMap<LoadServices, Promise<Services>>();

/**
 * Android can recreate the activity, which mounts the root again in the same runtime. A second set of services would
 * share the first one's SQLite connection, which closes when the first is garbage-collected.
 */
function loadServicesOnce(loadServices: LoadServices): Promise<Services> {
  const services = servicesByLoader.get(loadServices) ?? loadServices();
  servicesByLoader.set(loadServices, services);
  services.catch(() => servicesByLoader.delete(loadServices));
  return services;
}

async function runStartup(loadServices: LoadServices): Promise<Startup> {
  try {
    const services = trackSystemUi(await loadServicesOnce(loadServices), setSystemUiOpen);
    const store = await createStore(services);
    return { status: 'ready', services: deferIncomingContent(services, store), store };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Loads the services and the store. A failure is reported, and stored data is never reset. */
export function useStartup(loadServices: LoadServices): {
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
