import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import { createFakeDeviceAuthentication } from '@/test/fakes/createFakeDeviceAuthentication';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { openEditor, pressButton, readDrafts } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';
import { DEEP_LINK_PREFIX } from '@/utils/deepLinks';

const FERRY = buildMemory({ id: 'ferry', title: 'Secret ferry', note: 'Secret note' });
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function launchWithLock(result, options = {}) {
  const { services } = await renderApplication({
    memories: [FERRY],
    settings: { appLockEnabled: true },
    services: { deviceAuthentication: createFakeDeviceAuthentication(result) },
    ...options,
  });
  await flushBackgroundWork();
  return services;
}

async function lockAgain(services) {
  services.deviceAuthentication.setResult('cancelled');
  await resumeApplication(services);
}

async function unlock(services) {
  services.deviceAuthentication.setResult('succeeded');
  await pressButton('Unlock');
}

function expectOnlyLockScreen() {
  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(screen.queryByText(/Secret/)).toBeNull();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
}

test.each(['', 'day/06-14', 'memory/ferry', 'shuffle', 'map', 'playlist', 'search', 'settings'])(
  'a locked launch at "/%s" renders no journal content',
  async (path) => {
    await launchWithLock('cancelled', { path });

    expectOnlyLockScreen();
    expect(screen.queryByText(/Secret/, INCLUDE_HIDDEN)).toBeNull();
  },
);

test('the link that launched the app opens after the unlock', async () => {
  const services = await launchWithLock('cancelled', { path: 'memory/ferry' });

  await unlock(services);

  expect(await screen.findByRole('heading', { name: 'Secret ferry' })).toBeVisible();
});

test('a link that arrives before the first unlock opens after it', async () => {
  const services = await launchWithLock('cancelled');

  await act(async () => services.links.emit(`${DEEP_LINK_PREFIX}search`));
  await unlock(services);

  expect(await screen.findByText('Every word has a season')).toBeVisible();
});

test('locking hides the open screen and its sheet, and unlocking brings both back', async () => {
  const services = await launchWithLock('succeeded', { path: 'memory/ferry' });
  await pressButton(/^Delete/);

  await lockAgain(services);
  expectOnlyLockScreen();

  await unlock(services);
  expect(await screen.findByRole('button', { name: 'Delete memory' })).toBeOnTheScreen();
});

test('the app switcher shows only the cover', async () => {
  const services = await launchWithLock('succeeded', { path: 'memory/ferry' });
  await screen.findByText('Secret ferry');

  await act(async () => services.lifecycle.emit('inactive'));

  expect(screen.getByTestId('lock-cover')).toBeVisible();
  expect(screen.queryByText(/Secret/)).toBeNull();
});

test('a link waits behind the lock and then opens', async () => {
  const services = await launchWithLock('succeeded', { path: 'search' });
  await lockAgain(services);

  await act(async () => services.links.emit(`${DEEP_LINK_PREFIX}memory/ferry`));
  await flushBackgroundWork();
  expect(screen.queryByRole('heading', { name: 'Secret ferry', ...INCLUDE_HIDDEN })).toBeNull();

  await unlock(services);
  expect(await screen.findByRole('heading', { name: 'Secret ferry' })).toBeVisible();
});

test('a reminder waits behind the lock and then opens its Day', async () => {
  const memories = [buildMemory({ title: 'Secret picnic', date: '2022-06-20' })];
  const services = await launchWithLock('succeeded', {
    memories,
    settings: { appLockEnabled: true, remindersEnabled: true },
  });
  await lockAgain(services);

  await act(async () => services.notifications.openNotification(services.notifications.getScheduled()[0].id));
  await flushBackgroundWork();
  expect(screen.queryByRole('heading', { name: 'June 20', ...INCLUDE_HIDDEN })).toBeNull();

  await unlock(services);
  expect(await screen.findByRole('heading', { name: 'June 20' })).toBeVisible();
});

test('a share waits behind the lock and then opens the Editor', async () => {
  const services = await launchWithLock('succeeded');
  await lockAgain(services);

  await act(async () => services.sharedContent.sendShare({ text: 'Shared words' }));
  await flushBackgroundWork();
  expect(screen.queryByDisplayValue('Shared words', INCLUDE_HIDDEN)).toBeNull();

  await unlock(services);
  expect(await screen.findByDisplayValue('Shared words')).toBeOnTheScreen();
});

test.each([
  ['before the first unlock', 'cancelled'],
  ['after locking again', 'succeeded'],
])('a share that arrives %s is a draft at once', async (_moment, launchResult) => {
  const services = await launchWithLock(launchResult);
  await lockAgain(services);

  await act(async () => services.sharedContent.sendShare({ text: 'Shared words' }));
  await flushBackgroundWork();

  expect(await readDrafts(services)).toMatchObject([{ note: 'Shared words' }]);
});

test('a share that arrives before the first unlock opens after it', async () => {
  const services = await launchWithLock('cancelled');
  await act(async () => services.sharedContent.sendShare({ text: 'Shared words' }));

  await unlock(services);

  expect(await screen.findByDisplayValue('Shared words')).toBeOnTheScreen();
});

describe('text typed in a sheet is hidden by the lock and returns after it', () => {
  async function pressButtons(names) {
    for (const name of names) await pressButton(name);
  }

  test.each([
    ['Search songs or artists', ['Add a song']],
    ['Song title', ['Add a song', 'Type it in yourself']],
    ['Search places', ['Add a place']],
    ['Name', ['Add a place', 'Set a pin on the map']],
    ['Name', [/^Category/, 'New category']],
  ])('%s, after %p', async (label, buttonNames) => {
    const services = await launchWithLock('succeeded');
    await openEditor();
    await pressButtons(buttonNames);
    await expectTextToSurviveLock(services, label);
  });

  test('the country search', async () => {
    const services = await launchWithLock('succeeded', { path: 'settings' });
    await pressButtons(['World events', 'Country']);
    await expectTextToSurviveLock(services, 'Search countries');
  });

  async function expectTextToSurviveLock(services, label) {
    await fireEvent.changeText(await screen.findByLabelText(label), 'Secret words');
    await lockAgain(services);
    expect(screen.queryByDisplayValue('Secret words')).toBeNull();

    await unlock(services);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Secret words');
  }
});

test('turning the lock on removes journal content from the widgets', async () => {
  const { services } = await renderApplication({ path: 'settings', isPremium: true, memories: [FERRY] });
  const getWidgetContent = () => JSON.stringify(services.widgets.getEntries());
  await flushBackgroundWork();
  expect(getWidgetContent()).toContain('Secret');

  await fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  await flushBackgroundWork();

  expect(getWidgetContent()).not.toContain('Secret');
});

test('a failed check stays locked and says so', async () => {
  await launchWithLock('failed');

  expectOnlyLockScreen();
  expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
});

test('the journal opens after the passcode was removed, and Settings shows the lock as paused', async () => {
  await launchWithLock('unavailable', { path: 'settings' });

  expect(await screen.findByText('Paused until this phone has a passcode')).toBeVisible();
});

test('turning the lock on without a passcode explains what to do', async () => {
  await launchWithLock('unavailable', { path: 'settings', settings: {} });

  await fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
});

test('the chosen timeout applies to the next absence', async () => {
  const services = await launchWithLock('succeeded', { path: 'settings' });
  await pressButton('Auto-lock');
  await fireEvent.press(screen.getByRole('radio', { name: 'After 5 minutes' }));

  await lockAgain(services);

  expect(screen.getByText('After 5 minutes')).toBeVisible();
});
