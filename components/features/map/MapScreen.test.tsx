import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMemory, buildPlace } from '@/test/factories';
import { createFakeMaps } from '@/test/fakes/createFakeMaps';
import { pressButton } from '@/test/support/editorActions';
import { layOutMap } from '@/test/support/places';
import { renderApplication } from '@/test/support/renderApplication';

const HYDRA = buildPlace({ favourite: true });
const HARBOUR = buildPlace({ name: 'The harbour', lat: 37.351, favourite: true });
const OSLO = buildPlace({ name: 'Oslo', region: 'Norway', lat: 59.9, lng: 10.7, favourite: true });

async function openMap(places, services = {}) {
  const memories = places.map(({ id, name }) => buildMemory({ placeId: id, title: `A day at ${name}` }));
  const application = await renderApplication({ path: 'map', places, memories, services });
  await layOutMap();
  return application.services;
}

test('opens with a pin for each favourite place and none for other places', async () => {
  await openMap([HYDRA, OSLO, buildPlace({ name: 'Vienna', lat: 48.2, lng: 16.4 })]);

  const pins = await screen.findAllByRole('button', { name: /, 1 memory$/ });

  expect(pins.map((pin) => pin.props.accessibilityLabel)).toEqual(['Oslo, 1 memory', 'Hydra, 1 memory']);
});

test('a label under the map opens its place', async () => {
  await openMap([HYDRA, OSLO]);

  await pressButton('Show Oslo');

  expect(await screen.findByText('A day at Oslo')).toBeOnTheScreen();
});

test('a pin of places that no zoom separates lists them', async () => {
  await openMap([HYDRA, HARBOUR]);

  await pressButton(/and 1 more place, 2 memories/);
  await pressButton('The harbour');

  expect(await screen.findByText('A day at The harbour')).toBeOnTheScreen();
});

test('a pin of places that a zoom separates splits when pressed', async () => {
  await openMap([HYDRA, OSLO, buildPlace({ name: 'Athens', lat: 37.98, lng: 23.73, favourite: true })]);

  await pressButton(/and 1 more place/);

  expect(await screen.findByRole('button', { name: 'Athens, 1 memory' })).toBeOnTheScreen();
});

test('clearing the favourite removes the pin, and Undo restores it', async () => {
  await openMap([HYDRA, OSLO]);
  await pressButton('Hydra, 1 memory');

  await fireEvent.press(await screen.findByRole('switch', { name: 'Favourite place' }));
  await screen.findByText('1 favourite place');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Hydra, 1 memory' })).toBeOnTheScreen();
});

test('explains a full disk and shows the map after a retry', async () => {
  const maps = createFakeMaps();
  maps.readTileArchive.mockRejectedValueOnce(new Error('ENOSPC'));
  await openMap([HYDRA], { maps });
  await screen.findByText(/Free up some space/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Hydra, 1 memory' })).toBeOnTheScreen();
});

test('unpacks the tiles again if the cache was cleared in the background', async () => {
  const services = await openMap([HYDRA]);
  await screen.findByRole('button', { name: 'Hydra, 1 memory' });

  services.cache.files.clear();
  await act(async () => services.lifecycle.emit('active'));

  await waitFor(() => expect(services.maps.readTileArchive).toHaveBeenCalledTimes(2));
});

test('start-up does not read the tile archive', async () => {
  const { services } = await renderApplication({
    places: [HYDRA],
    memories: [buildMemory({ placeId: HYDRA.id })],
  });

  expect(services.maps.readTileArchive).not.toHaveBeenCalled();
});
