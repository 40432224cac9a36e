import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hideToast } from '@/components/ui/Toast';
import { SETTINGS_KEY } from '@/store/slices/settings/settingsPersistence';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

describe('a failed settings write', () => {
  async function enableLockOnFullDisk() {
    const { services } = await renderApplication({ path: 'settings' });
    const setItem = jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    await fireEvent.press(await screen.findByRole('switch', { name: 'App lock' }));
    await flushBackgroundWork();
    setItem.mockRestore();
    return services;
  }

  const readSettings = (services) => JSON.parse(services.keyValueStore.values.get(SETTINGS_KEY));

  test('is shown', async () => {
    await enableLockOnFullDisk();

    expect(screen.getByText(/Your settings couldn’t be saved/)).toBeOnTheScreen();
  });

  test('is repeated on request', async () => {
    const services = await enableLockOnFullDisk();

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    await waitFor(() => expect(readSettings(services).appLockEnabled).toBe(true));
  });

  test('is repeated on resume', async () => {
    const services = await enableLockOnFullDisk();

    await resumeApplication(services);

    expect(readSettings(services).appLockEnabled).toBe(true);
  });
});

describe('a failed widget update', () => {
  async function failWidgetUpdates() {
    const { services } = await renderApplication({ path: 'settings', isPremium: true });
    services.widgets.publishEntries.mockRejectedValue(new Error('disk is full'));
    await resumeApplication(services);
    return services;
  }

  test('is shown', async () => {
    await failWidgetUpdates();

    expect(screen.getByText(/Your widgets couldn’t be updated/)).toBeOnTheScreen();
  });

  test('is not shown again at each further failure', async () => {
    const services = await failWidgetUpdates();
    await act(async () => hideToast());

    await resumeApplication(services);

    expect(screen.queryByText(/Your widgets couldn’t be updated/)).toBeNull();
  });

  test('is shown again when it leaves memories outside a new app lock', async () => {
    await failWidgetUpdates();
    await act(async () => hideToast());

    await fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
    await flushBackgroundWork();

    expect(screen.getByText(/Your widgets couldn’t be updated/)).toBeOnTheScreen();
  });

  test('stays in the widget help until a retry succeeds', async () => {
    const services = await failWidgetUpdates();
    await act(async () => hideToast());
    await pressButton('Widgets');
    services.widgets.publishEntries.mockResolvedValue();

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await flushBackgroundWork();

    expect(screen.queryByText(/Your widgets couldn’t be updated/)).toBeNull();
  });
});
