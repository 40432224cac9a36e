import { memoryTable } from '@/services/database/tables';
import { buildMemory } from '@/test/factories';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';

import { journalChanged } from '../actions';
import { journalApi } from './journalApi';
import './memoryEndpoints';
import './purchaseEndpoints';

const MEMORY = buildMemory({ title: 'Before' });
const { getMemory, getOffers } = journalApi.endpoints;

async function renameMemory({ store, services }) {
  await memoryTable.upsert(services.database, [{ ...MEMORY, title: 'After' }]);
  store.dispatch(journalChanged({ origin: 'local' }));
  await flushBackgroundWork();
}

function getCachedTitle({ store }) {
  return getMemory.select(MEMORY.id)(store.getState()).data.title;
}

test('a change is read while a slow service call is pending', async () => {
  const application = await startStore({ memories: [MEMORY] });
  await application.store.dispatch(getMemory.initiate(MEMORY.id));
  application.services.entitlements.getOffers = () => new Promise(() => {});
  application.store.dispatch(getOffers.initiate());

  await renameMemory(application);

  expect(getCachedTitle(application)).toBe('After');
});

test('a first read that overlaps a change runs again', async () => {
  const application = await startStore({ memories: [MEMORY] });
  await flushBackgroundWork();
  const { database } = application.services;
  const { getAllAsync } = database;
  let finishRead;
  jest.spyOn(database, 'getAllAsync').mockImplementationOnce(async (...parameters) => {
    const staleRows = await getAllAsync(...parameters);
    await new Promise((resolve) => (finishRead = resolve));
    return staleRows;
  });
  application.store.dispatch(getMemory.initiate(MEMORY.id));
  await flushBackgroundWork();

  await renameMemory(application);
  finishRead();
  await flushBackgroundWork();

  expect(getCachedTitle(application)).toBe('After');
});
