import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { memoryTable } from '@/services/database/tables';
import { buildMemory, buildPhoto } from '@/test/factories';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { resumeApplication } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';
import { prepareSyncServices } from '@/test/support/sync/prepareSyncServices';

const NOW = Date.parse('2027-06-14T12:00:00Z');
const DELETED_FIELDS = { deletedAt: NOW - 18 * DAY_MS, retainedUntil: NOW + 12 * DAY_MS, isDirty: false };
const FERRY = buildMemory({
  title: 'Ferry',
  note: 'We ran.',
  photos: [buildPhoto({ id: 'photo' })],
  ...DELETED_FIELDS,
});

async function openRecentlyDeleted(memories = [FERRY]) {
  const { services } = await renderApplication({ path: 'settings', memories });
  await services.photos.importPhoto('file:///photo.jpg', 'photo');
  await pressButton('Recently Deleted');
  return { services, getFerry: () => memoryTable.getById(services.database, FERRY.id) };
}

describe('Recently Deleted', () => {
  test('lists only deleted memories, with the days left', async () => {
    await openRecentlyDeleted([FERRY, buildMemory({ title: 'Picnic', date: '2020-01-01' })]);

    expect(await screen.findByText('12 days left')).toBeVisible();
    expect(screen.queryByText('Picnic')).toBeNull();
  });

  test('restores a memory with its photos, as a new edit to sync', async () => {
    const { services, getFerry } = await openRecentlyDeleted();

    await pressButton('Restore Ferry');
    await screen.findByText('Nothing deleted');

    expect(await getFerry()).toMatchObject({
      deletedAt: null,
      photos: FERRY.photos,
      isDirty: true,
      ancestorIds: [FERRY.changeId],
    });
    expect(services.photos.getPhotoUri('photo')).not.toBeNull();
  });

  test('restores onto an occupied date only after a purchase', async () => {
    const { getFerry } = await openRecentlyDeleted([FERRY, buildMemory({ date: FERRY.date })]);

    await pressButton('Restore Ferry');
    await pressButton('See Premium');
    expect((await getFerry()).deletedAt).not.toBeNull();

    await pressButton('Continue with Yearly');
    await screen.findByText('Nothing deleted');
    expect((await getFerry()).deletedAt).toBeNull();
  });

  test('"Delete now" erases the text and the files', async () => {
    const { services, getFerry } = await openRecentlyDeleted();

    await pressButton('Delete now: Ferry');
    await pressButton('Delete for good');
    await screen.findByText('Memory deleted for good');

    expect(await getFerry()).toMatchObject({ title: '', note: '', photos: [] });
    expect(services.photos.getPhotoUri('photo')).toBeNull();
  });

  test('"Delete all" empties the list', async () => {
    await openRecentlyDeleted([FERRY, buildMemory(DELETED_FIELDS)]);

    await pressButton('Delete all');
    await screen.findByText('Delete 2 memories for good?');
    await pressButton('Delete for good');

    expect(await screen.findByText('Nothing deleted')).toBeVisible();
  });

  test('a memory leaves the list when its days are over', async () => {
    const { services } = await openRecentlyDeleted();
    await screen.findByText('Ferry');

    services.clock.advanceTime(12 * DAY_MS);
    await resumeApplication(services);

    expect(await screen.findByText('Nothing deleted')).toBeVisible();
  });
});

describe('Erase everything', () => {
  async function openConfirmation(options = { memories: [buildMemory()] }) {
    const { services } = await renderApplication({ path: 'settings', ...options });
    await pressButton('Erase everything on this phone');
    return { services, getMemories: () => memoryTable.select(services.database, '') };
  }

  test('counts the memories of a journal without an account', async () => {
    await openConfirmation();

    expect(await screen.findByText('1 memory will be erased')).toBeOnTheScreen();
  });

  test('counts the unsynced changes of a signed-in journal', async () => {
    const services = await prepareSyncServices(createFakeSyncServer(), {
      memories: [buildMemory(), buildMemory()],
    });
    services.syncTransport.switches.isOffline = true;

    await openConfirmation({ services });

    expect(await screen.findByText('2 changes haven’t synced')).toBeOnTheScreen();
  });

  test('erases after the confirmation', async () => {
    const { getMemories } = await openConfirmation();

    await pressButton('Erase everything');
    await screen.findByText('Your journal was erased from this phone');

    expect(await getMemories()).toEqual([]);
  });

  test('reports a failure', async () => {
    const { services } = await openConfirmation();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'));

    await pressButton('Erase everything');

    expect(await screen.findByText('Erasing didn’t finish. Try again.')).toBeOnTheScreen();
  });
});
