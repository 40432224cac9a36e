import { buildMemory } from '@/test/factories';
import { startStore } from '@/test/support/startStore';

import { journalChanged } from '../actions';
import { INDEXING_DELAY_MS } from './searchListeners';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('indexes only after the journal has been idle', async () => {
  const { store, services } = await startStore({ memories: [buildMemory()] });
  const getEntries = () => services.database.getAllAsync('SELECT * FROM searchEntries', []);

  await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS - 1);
  store.dispatch(journalChanged({ origin: 'remote' }));
  await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS - 1);
  expect(await getEntries()).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(2);
  expect(await getEntries()).toHaveLength(1);
});
