import { replaceBinding } from '@/services/sync/syncState';
import { createFakeSyncTransport } from '@/test/fakes/createFakeSyncTransport';
import { prepareServices, type ServiceOptions } from '@/test/support/prepareServices';

import { createSession } from './createSyncClient';

/** Returns the services of a Premium phone that is signed in to the fake `server`, with cloud sync on. */
export async function prepareSyncServices(server, options: ServiceOptions = {}) {
  const services = await prepareServices({
    isPremium: true,
    settings: { cloudSync: true },
    services: { syncTransport: createFakeSyncTransport(server) },
    ...options,
  });
  const session = await createSession(server, createFakeSyncTransport(server));
  await services.tokenStore.saveSession(session);
  await replaceBinding(services.database, session);
  return services;
}
