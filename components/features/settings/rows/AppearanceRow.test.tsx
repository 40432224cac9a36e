import { fireEvent, screen } from '@testing-library/react-native';

import { renderApplication } from '@/test/support/renderApplication';

test('keeps the chosen appearance after a relaunch', async () => {
  const { services } = await renderApplication({ path: 'settings' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Appearance' }));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await screen.unmount();
  await renderApplication({ path: 'settings', services });

  expect(await screen.findByText('Dark')).toBeVisible();
});

test('passes the chosen appearance to the system', async () => {
  const { services } = await renderApplication({ path: 'settings' });

  await fireEvent.press(await screen.findByRole('button', { name: 'Appearance' }));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(services.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark', '#17130F');
});
