import { captureScreenshots } from '@/test/support/captureScreenshots';
import { clickButton, getEditorInput, openEditor } from '@/test/support/editorSteps';
import { expect, openPreview, setPageVisibility, setSwitches } from '@/test/support/preview';
import { createNodeTransport } from '@/test/support/sync/createNodeTransport';
import { createSyncClient, TEST_EMAIL } from '@/test/support/sync/createSyncClient';
import { fillField, signIn, test } from '@/test/support/sync/signInSteps';

const PREMIUM = { premium: 'lifetime' } as const;

test('signing in as a free user', async ({ page, server }) => {
  await openPreview(page, '/settings', { journal: 'empty' });
  await clickButton(page, 'Cloud sync');
  await captureScreenshots(page, 'sync-introduction');

  await clickButton(page, /Download your journal/);
  await fillField(page, 'Server address', 'my server');
  await clickButton(page, 'Continue');
  await captureScreenshots(page, 'sync-server');

  await fillField(page, 'Server address', server.serverUrl);
  await clickButton(page, 'Continue');
  await fillField(page, 'Email address', TEST_EMAIL);
  await captureScreenshots(page, 'sync-email');

  await clickButton(page, 'Send code');
  const code = await server.getCode(TEST_EMAIL);
  await fillField(page, 'Six-digit code', code === '482917' ? '482918' : '482917');
  await expect(page.getByText('That code doesn’t match')).toBeVisible();
  await captureScreenshots(page, 'sync-code');

  await fillField(page, 'Six-digit code', code);
  await expect(page.getByText('This phone receives the journal')).toBeVisible();
  await captureScreenshots(page, 'sync-download-only');
});

test('sync status', async ({ page, server }) => {
  await openPreview(page, '/settings', PREMIUM);
  let uploadCount = 0;
  const stalledRoutes = [];
  await page.route(`${server.serverUrl}/media/*`, (route) =>
    route.request().method() === 'PUT' && (uploadCount += 1) > 4
      ? stalledRoutes.push(route)
      : route.continue(),
  );
  await signIn(page, server, TEST_EMAIL);
  await expect(page.getByText('Uploading photo 5 of')).toBeVisible();
  await captureScreenshots(page, 'sync-photos');

  await page.route(`${server.serverUrl}/**`, (route) => route.abort());
  await clickButton(page, 'Sync now');
  await expect(page.getByText('The server isn’t answering')).toBeVisible();
  await captureScreenshots(page, 'sync-failed');

  await page.unrouteAll();
  await setSwitches(page, { offline: 'true' });
  await expect(page.getByText('Keep writing')).toBeVisible();
  await setSwitches(page, { offline: 'false' });
  await expect(page.getByText('Everything on this phone is on your server')).toBeVisible();
  await clickButton(page, 'Delete account');
  await captureScreenshots(page, 'sync-delete-account');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await page.getByRole('switch', { name: 'Cloud sync' }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'sync-settings');

  await clickButton(page, 'Erase everything on this phone');
  await expect(page.getByText('Every change has synced')).toBeVisible();
  await captureScreenshots(page, 'erase-synced');
});

test('conflicts', async ({ page, server }) => {
  const options = { transport: createNodeTransport() };
  const [first, second] = [await createSyncClient(server, options), await createSyncClient(server, options)];
  const title = 'The last ferry to Hydra';
  await first.saveMemory('ferry', {
    title,
    note: 'We ran for it with the bags open, and Sam lost a sandal.',
  });
  await first.saveMemory('walk', { title: 'Walk to the monastery', note: 'Four hundred steps, one donkey.' });
  second.context.clock.advanceTime(60_000);
  await second.saveMemory('ferry', { title, note: 'We ran for it and still had time for peaches.' });
  await second.saveMemory('walk');
  await second.deleteMemory('walk');
  await first.syncAll();
  await second.syncAll();

  const switches = { ...PREMIUM, journal: 'empty' } as const;
  await openPreview(page, '/settings', switches);
  await signIn(page, server, TEST_EMAIL);
  await openPreview(page, '/memory/ferry', switches);
  await expect(page.getByText('There’s another version')).toBeVisible();
  await captureScreenshots(page, 'sync-conflict-notice');

  await clickButton(page, 'Compare versions');
  await captureScreenshots(page, 'sync-conflict-sheet');

  await openPreview(page, '/settings', switches);
  await clickButton(page, 'Recently Deleted');
  await expect(page.getByText('Walk to the monastery')).toBeVisible();
  await captureScreenshots(page, 'sync-orphaned-conflicts');
});

test('the erase warning with unsynced changes', async ({ page, server }) => {
  await openPreview(page, '/settings', { ...PREMIUM, journal: 'empty' });
  await signIn(page, server, TEST_EMAIL);
  await openPreview(page, '/settings', { ...PREMIUM, journal: 'empty', offline: 'true' });
  await openEditor(page);
  await getEditorInput(page, 'Title').fill('Swifts over the allotments');
  await clickButton(page, 'Save');
  await clickButton(page, 'Erase everything on this phone');
  await expect(page.getByText(/^\d+ changes? ha(s|ve)n’t synced/)).toBeVisible();
  await captureScreenshots(page, 'erase-unsynced');
});

test('the Editor for a memory that another phone deleted', async ({ page, server }) => {
  const otherClient = await createSyncClient(server, { transport: createNodeTransport() });
  await otherClient.saveMemory('walk', { title: 'Walk to the monastery' });
  await otherClient.syncAll();
  const switches = { ...PREMIUM, journal: 'empty' } as const;
  await openPreview(page, '/settings', switches);
  await signIn(page, server, TEST_EMAIL);
  await openPreview(page, '/memory/walk', switches);
  await expect(page.getByRole('heading', { name: 'Walk to the monastery' })).toBeVisible();

  // The failed read keeps the Editor open without a session until the deletion has synced.
  await setSwitches(page, { storage: 'failing', offline: 'true' });
  await clickButton(page, /^Edit/);
  await expect(page.getByText('The page didn’t open')).toBeVisible();
  await otherClient.deleteMemory('walk');
  await otherClient.syncAll();
  await setSwitches(page, { storage: 'available', offline: 'false' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByText('This memory isn’t here')).toBeAttached();
  await clickButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Start a new memory' })).toBeVisible();
  await captureScreenshots(page, 'editor-not-found');
});
