import { applicationStarted } from '@/store/actions';
import { createStore } from '@/store/createStore';

import { prepareServices, type ServiceOptions } from './prepareServices';
import { runningStores } from './runningStores';

/** Starts the real store and its listeners, without any screen. */
export async function startStore(options: ServiceOptions = {}) {
  const services = await prepareServices(options);
  const store = await createStore(services);
  runningStores.push(store);
  store.dispatch(applicationStarted());
  return { store, services };
}
