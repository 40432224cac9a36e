import { fireEvent, screen } from '@testing-library/react-native';

import { DatabaseTooNewError } from '@/services/database/migrateDatabase';
import { prepareServices } from '@/test/support/prepareServices';
import { renderApplication, renderApplicationRoot } from '@/test/support/renderApplication';

test('reports a database that fails to open', async () => {
  await renderApplicationRoot(() => Promise.reject(new Error('file is not a database')));

  expect(await screen.findByText('Your journal didn’t open')).toBeVisible();
});

test('asks for an update when a newer version wrote the database', async () => {
  await renderApplicationRoot(() => Promise.reject(new DatabaseTooNewError()));

  expect(await screen.findByText('Volvelle needs an update')).toBeVisible();
});

test('opens the journal when a retry succeeds', async () => {
  const loadServices = jest
    .fn(() => prepareServices())
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApplicationRoot(loadServices);

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Wheel' })).toBeSelected();
});

test('keeps its services when the root is mounted again', async () => {
  const loadServices = jest.fn(() => prepareServices());
  await renderApplicationRoot(loadServices);
  await screen.findByRole('tab', { name: 'Wheel' });
  await screen.unmount();

  await renderApplicationRoot(loadServices);
  await screen.findByRole('tab', { name: 'Wheel' });

  expect(loadServices).toHaveBeenCalledTimes(1);
});

test('opens Settings from its link', async () => {
  await renderApplication({ path: 'settings' });

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
});

test.each(['day/13-45', 'day/02-30', 'day', 'unknown', 'memory/%E0%A4%A'])(
  'opens the Wheel from the invalid link %s',
  async (path) => {
    await renderApplication({ path });

    expect(await screen.findByRole('tab', { name: 'Wheel' })).toBeSelected();
  },
);
