import { DAY_MS } from '@/constants/time';
import { buildEventRecord, createFakeWorldEvents } from '@/test/fakes/createFakeWorldEvents';
import { createTestServices } from '@/test/fakes/createTestServices';

import { loadLiveEvents } from './loadLiveEvents';

const KEY = { monthDay: '07-20', language: 'en' };
const EXPECTED_RESULT = { events: [{ year: 1976, category: 'science' }], needsConnection: false };

async function createServices(records = [buildEventRecord()]) {
  return { ...(await createTestServices()), worldEvents: createFakeWorldEvents({ '07-20': records }) };
}

async function createCachedServices(cacheAgeDays: number) {
  const services = await createServices();
  await loadLiveEvents(services, KEY);
  services.worldEvents.getEvents.mockClear();
  return { ...services, clock: { now: () => services.clock.now() + cacheAgeDays * DAY_MS } };
}

test('a cached day makes no request', async () => {
  const services = await createCachedServices(1);

  expect(await loadLiveEvents(services, KEY)).toMatchObject(EXPECTED_RESULT);
  expect(services.worldEvents.getEvents).not.toHaveBeenCalled();
});

test('each language has its own cache entry', async () => {
  const services = await createCachedServices(1);

  await loadLiveEvents(services, { ...KEY, language: 'de' });

  expect(services.worldEvents.getEvents).toHaveBeenCalledWith('07-20', 'de');
});

test('an expired entry is replaced', async () => {
  const services = await createCachedServices(31);
  services.worldEvents.getEvents.mockResolvedValue([]);

  expect((await loadLiveEvents(services, KEY)).events).toEqual([]);
});

test('an expired entry is used offline', async () => {
  const services = await createCachedServices(31);
  services.connectivity.setOnline(false);

  expect(await loadLiveEvents(services, KEY)).toMatchObject(EXPECTED_RESULT);
});

test('an expired entry is used when the request fails', async () => {
  const services = await createCachedServices(31);
  services.worldEvents.getEvents.mockRejectedValue(new Error('Request timed out'));

  expect(await loadLiveEvents(services, KEY)).toMatchObject(EXPECTED_RESULT);
});

test.each([{ text: 'a'.repeat(121) }, { year: -44 }, { sourceUrl: 'tel:123' }])(
  'an invalid record is left out: %j',
  async (fields) => {
    const services = await createServices([buildEventRecord({ year: 1900, ...fields }), buildEventRecord()]);

    expect(await loadLiveEvents(services, KEY)).toMatchObject(EXPECTED_RESULT);
  },
);
