import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMemory } from '@/test/factories';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

async function openWidgets(options = {}) {
  await renderApplication({ path: 'settings', isPremium: true, ...options });
  await pressButton('Widgets');
}

test('lists the steps of this platform', async () => {
  await openWidgets();

  const expectedStep = Platform.select({ ios: 'Tap Edit, then Add Widget', android: 'Tap Widgets' });
  expect(await screen.findByText(expectedStep)).toBeVisible();
});

test('previews the user’s own memories', async () => {
  await openWidgets({ memories: [buildMemory({ title: 'Ferry' })] });

  expect(await screen.findAllByText('Ferry')).toHaveLength(3);
});

test('previews only the private tile while the app lock is on', async () => {
  await openWidgets({ memories: [buildMemory({ title: 'Ferry' })], settings: { appLockEnabled: true } });
  await flushBackgroundWork();

  expect(screen.getByText('Kept private')).toBeVisible();
  expect(screen.queryByText('Ferry')).toBeNull();
});

test('opens without Premium, and previews the lock tile', async () => {
  await openWidgets({ isPremium: false });
  await flushBackgroundWork();

  expect(screen.getByText('Unlock with Premium')).toBeVisible();
});

test('previews the empty tile for an empty journal', async () => {
  await openWidgets();

  expect(await screen.findByText('A blank page')).toBeVisible();
});
