import { applicationStarted, applicationStopped } from '@/store/actions';
import { createStore } from '@/store/createStore';

import { prepareServices, type ServiceOptions } from './prepareServices';

const runningStores = [];

afterEach(() => runningStores.splice(0).forEach((store) => store.dispatch(applicationStopped())));

/** Starts the real store and its listeners, without any screen. */
export async function startStore(options: ServiceOptions = {}) {
  const services = await prepareServices(options);
  const store = await createStore(services);
  runningStores.push(store);
  store.dispatch(applicationStarted());
  return { store, services };
}
