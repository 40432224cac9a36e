import { buildMemory, buildPlace, buildWriteContext } from '@/test/factories';
import { prepareServices } from '@/test/support/prepareServices';

import { getEarlierPlaces, getFavouritePlaces, getPlaceMemories, setPlaceFavourite } from './placeQueries';
import { placeTable } from './tables';

const place = buildPlace({ favourite: true, isDirty: false });

test('counts only the live memories of a favourite place', async () => {
  const memories = [buildMemory({ placeId: place.id }), buildMemory({ placeId: place.id, deletedAt: 1 })];
  const { database } = await prepareServices({ places: [place], memories });

  expect(await getFavouritePlaces(database)).toMatchObject([
    { id: place.id, favourite: true, memoryCount: 1 },
  ]);
});

test('leaves out a favourite place whose memories are all deleted', async () => {
  const { database } = await prepareServices({
    places: [place],
    memories: [buildMemory({ placeId: place.id, deletedAt: 1 })],
  });

  expect(await getFavouritePlaces(database)).toEqual([]);
});

test('lists earlier places by their latest memory, without unused ones', async () => {
  const places = ['Athens', 'Bergen', 'Unused'].map((name) => buildPlace({ id: name, name }));
  const memories = [
    buildMemory({ placeId: 'Athens', date: '2020-01-01' }),
    buildMemory({ placeId: 'Bergen', date: '2024-01-01' }),
  ];
  const { database } = await prepareServices({ places, memories });

  expect((await getEarlierPlaces(database)).map(({ name }) => name)).toEqual(['Bergen', 'Athens']);
});

test('pages the memories of a place, the newest first', async () => {
  const memories = ['2021-01-01', '2023-01-01', '2022-01-01'].map((date) =>
    buildMemory({ placeId: place.id, date }),
  );
  const { database } = await prepareServices({ places: [place], memories });

  const page = await getPlaceMemories(database, place.id, { offset: 1, limit: 2 });

  expect(page.map(({ date }) => date)).toEqual(['2022-01-01', '2021-01-01']);
});

test('marks a changed favourite for sync', async () => {
  const { database } = await prepareServices({ places: [place] });

  await setPlaceFavourite(database, buildWriteContext(), { id: place.id, favourite: false });

  expect(await placeTable.getById(database, place.id)).toMatchObject({ favourite: false, isDirty: true });
});
