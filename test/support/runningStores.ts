import { applicationStopped } from '@/store/actions';

/** Each of these is stopped after the current test. */
export const runningStores = [];

afterEach(() => runningStores.splice(0).forEach((store) => store.dispatch(applicationStopped())));
