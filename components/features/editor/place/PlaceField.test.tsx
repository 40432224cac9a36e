import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMemory } from '@/services/database/memoryQueries';
import { buildMemory, buildPlace } from '@/test/factories';
import { createFakeMaps } from '@/test/fakes/createFakeMaps';
import { createFakePlaceSearch } from '@/test/fakes/createFakePlaceSearch';
import { resumeApplication } from '@/test/support/backgroundWork';
import { pressButton, waitForEditorToClose } from '@/test/support/editorActions';
import { layOutMap, searchPlaces } from '@/test/support/places';
import { renderApplication } from '@/test/support/renderApplication';

async function buildCity(query, fields = {}) {
  const [city] = await createFakePlaceSearch().search(query, { countryCode: 'US', language: 'en' });
  return buildPlace({ ...city, ...fields });
}

/** Opens the picker of the memory `edited`. Each of `earlierPlaces` has a memory with the id `at-<name>`. */
async function openPicker({ place = null, earlierPlaces = [], services = {}, settings = {} } = {}) {
  const application = await renderApplication({
    path: 'memory/edited',
    places: earlierPlaces,
    memories: [
      buildMemory({ id: 'edited', placeId: place?.id ?? null }),
      ...earlierPlaces.map(({ id, name }) =>
        buildMemory({ id: `at-${name}`, date: '2020-01-01', placeId: id }),
      ),
    ],
    services,
    settings,
  });
  await pressButton(/^Edit/);
  await pressButton(place?.name ?? 'Add a place');
  return application.services;
}

async function saveAndReadPlace(services) {
  await waitFor(() => expect(screen.queryByLabelText('Search places')).toBeNull());
  await pressButton('Save');
  await waitForEditorToClose();
  return (await getMemory(services.database, 'edited')).place;
}

test('lists a matching earlier place before the cities', async () => {
  await openPicker({ earlierPlaces: [buildPlace({ name: 'Brighton Pier' })] });

  await searchPlaces('bri');

  await screen.findByText('Bristol');
  expect(screen.getAllByText(/^Bri/).map((text) => text.props.children)).toEqual([
    'Brighton Pier',
    'Bristol',
  ]);
});

test('keeps the favourite flag of a city that is found by another name', async () => {
  const services = await openPicker({ earlierPlaces: [await buildCity('lisbon', { favourite: true })] });

  await searchPlaces('lisboa');
  await screen.findByText('Cities');
  await pressButton('Lisbon');

  expect(await saveAndReadPlace(services)).toMatchObject({ name: 'Lisbon', favourite: true });
});

test('renaming a city creates a place and leaves other memories at the city', async () => {
  const bristol = await buildCity('bristol');
  const services = await openPicker({ place: bristol, earlierPlaces: [bristol] });

  await pressButton('Give it your own name');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Grandma’s house');
  await pressButton('Use this place');

  expect(await saveAndReadPlace(services)).toMatchObject({
    name: 'Grandma’s house',
    region: 'Bristol, United Kingdom',
    lat: bristol.lat,
    source: 'custom',
  });
  expect((await getMemory(services.database, 'at-Bristol')).place.name).toBe('Bristol');
});

test('saves a typed name at the position of the pin', async () => {
  const NativeMapView = jest.fn(() => null);
  const services = await openPicker({ services: { maps: { ...createFakeMaps(), NativeMapView } } });
  await searchPlaces('Tyddyn Bach');
  await pressButton('Add “Tyddyn Bach”');
  await layOutMap('pin-map');
  await waitFor(() => expect(NativeMapView).toHaveBeenCalled());

  await act(() => NativeMapView.mock.lastCall[0].onCameraChange({ lat: 52.5, lng: -3.9, zoom: 6 }));
  await screen.findByText('Near Bristol, United Kingdom');
  await pressButton('Use this place');

  expect(await saveAndReadPlace(services)).toMatchObject({ name: 'Tyddyn Bach', lat: 52.5, lng: -3.9 });
});

test('keeps a moved pin while the app lock covers the app', async () => {
  const NativeMapView = jest.fn(() => null);
  const services = await openPicker({
    services: { maps: { ...createFakeMaps(), NativeMapView } },
    settings: { appLockEnabled: true },
  });
  await searchPlaces('Tyddyn Bach');
  await pressButton('Add “Tyddyn Bach”');
  await layOutMap('pin-map');
  await waitFor(() => expect(NativeMapView).toHaveBeenCalled());
  await act(() => NativeMapView.mock.lastCall[0].onCameraChange({ lat: 52.5, lng: -3.9, zoom: 6 }));

  await act(() => services.lifecycle.emit('background'));
  await resumeApplication(services);
  await layOutMap('pin-map');

  expect(NativeMapView.mock.lastCall[0].initialCamera).toMatchObject({ lat: 52.5, lng: -3.9 });
  await pressButton('Use this place');
  expect(await saveAndReadPlace(services)).toMatchObject({ lat: 52.5, lng: -3.9 });
});

test.each([
  ['blank', '  ', 'Give this place a name.'],
  ['too long', 'n'.repeat(121), 'Keep the name to 120 characters.'],
])('refuses a name that is %s', async (_description, name, message) => {
  await openPicker();
  await pressButton('Set a pin on the map');

  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Use this place');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('removes the place from the memory', async () => {
  const place = buildPlace();
  const services = await openPicker({ place, earlierPlaces: [place] });

  await pressButton('Remove from this memory');

  expect(await saveAndReadPlace(services)).toBeNull();
});

describe('current location', () => {
  test('is not requested by opening the picker', async () => {
    const services = await openPicker();

    await screen.findByText('Use current location');

    expect(services.deviceLocation.getCurrentLocation).not.toHaveBeenCalled();
  });

  test.each([
    ['Bristol', { lat: 51.449, lng: -2.6 }],
    ['Near Bristol', { lat: 51.9, lng: -2.1 }],
  ])('is named "%s" and keeps its coordinate', async (name, coordinate) => {
    const services = await openPicker();
    services.deviceLocation.getCurrentLocation.mockResolvedValue({ status: 'found', coordinate });

    await pressButton('Use current location');

    expect(await saveAndReadPlace(services)).toMatchObject({ name, ...coordinate, source: 'current' });
  });

  test('reuses an earlier place at that position', async () => {
    const home = buildPlace({ name: 'Home', lat: 51.4495, lng: -2.6005 });
    const services = await openPicker({ earlierPlaces: [home] });
    await screen.findByText('Home');

    await pressButton('Use current location');

    expect((await saveAndReadPlace(services)).id).toBe(home.id);
  });

  test('shows a message after a timeout', async () => {
    const services = await openPicker();
    services.deviceLocation.getCurrentLocation.mockResolvedValue({ status: 'timeout' });

    await pressButton('Use current location');

    expect(await screen.findByText(/couldn’t find you in time/)).toBeOnTheScreen();
  });

  test('does not replace a city that was selected while it was pending', async () => {
    const services = await openPicker();
    let resolveLocation;
    services.deviceLocation.getCurrentLocation.mockReturnValue(
      new Promise((resolve) => (resolveLocation = resolve)),
    );
    await pressButton('Use current location');
    await searchPlaces('krakow');
    await pressButton('Kraków');

    await act(async () => resolveLocation({ status: 'found', coordinate: { lat: 51.449, lng: -2.6 } }));

    expect((await saveAndReadPlace(services)).name).toBe('Kraków');
  });
});
