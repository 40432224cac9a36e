import { screen } from '@testing-library/react-native';

import { createPlaceSearch } from '@/services/placeSearch/createPlaceSearch';
import { buildMemory, buildPlace } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const DATA_PATHS = [
  'places/cities.json',
  'places/tiles.json',
  ...MONTHS.map((month) => `world-events/${month}.json`),
];

test("start-up reads no city or tile data, and only this month's world events", async () => {
  const loadedPaths = [];
  for (const path of DATA_PATHS) {
    jest.doMock(`@/assets/${path}`, () => {
      loadedPaths.push(path);
      return jest.requireActual(`@/assets/${path}`);
    });
  }

  const { services } = await renderApplication({
    today: '2027-06-30',
    isPremium: true,
    settings: { remindersEnabled: true, calendarSync: true },
    memories: [buildMemory({ title: 'Ferry', date: '2022-06-30', placeId: 'hydra' })],
    places: [buildPlace({ id: 'hydra', favourite: true })],
    services: { placeSearch: createPlaceSearch() },
  });
  await screen.findByText('Ferry');

  expect(loadedPaths).toEqual(['world-events/06.json']);
  expect(services.maps.readTileArchive).not.toHaveBeenCalled();
});
