import { fireEvent, screen } from '@testing-library/react-native';

import { fillEditor, openEditor, pressButton } from '@/test/support/editorActions';
import { layOutMap, searchPlaces } from '@/test/support/places';
import { renderApplication } from '@/test/support/renderApplication';

test('acceptance check 8: the Map shows the pin of a saved favourite place, and the pin lists its memory', async () => {
  await renderApplication({ path: 'map' });
  await layOutMap();
  await openEditor();
  await fillEditor({ title: 'Pierogi at midnight' });
  await pressButton('Add a place');
  await searchPlaces('krakow');
  await pressButton('Kraków');
  await fireEvent.press(await screen.findByRole('switch', { name: 'Favourite place' }));
  await pressButton('Save');

  await pressButton('Kraków, 1 memory');

  expect(await screen.findByRole('button', { name: /Pierogi at midnight/ })).toBeOnTheScreen();
});

test('acceptance check 9: denied location shows a message, and place search still works', async () => {
  const { services } = await renderApplication({ path: 'map' });
  services.deviceLocation.getCurrentLocation.mockResolvedValue({ status: 'denied' });
  await openEditor();
  await pressButton('Add a place');

  await pressButton('Use current location');

  expect(await screen.findByText(/isn’t allowed to see your location/)).toBeOnTheScreen();
  await searchPlaces('lisbon');
  await pressButton('Lisbon');
  expect(await screen.findByRole('switch', { name: 'Favourite place' })).toBeOnTheScreen();
});
