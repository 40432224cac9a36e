import { deleteMemory, saveMemory } from '@/services/database/memoryCommands';
import { getMemory } from '@/services/database/memoryQueries';
import { conflictTable, memoryTable } from '@/services/database/tables';
import { createPhotoStore } from '@/services/photos/createPhotoStore';
import { createApiClient } from '@/services/sync/createApiClient';
import { syncRecords } from '@/services/sync/syncRecords';
import { getSyncSummary, replaceBinding } from '@/services/sync/syncState';
import { downloadNextPhotos, uploadNextPhotos } from '@/services/sync/transferPhotos';
import { buildMemoryInput, buildWriteContext } from '@/test/factories';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { createFakeImageCodec } from '@/test/fakes/createFakeImageCodec';
import { createFakeRandomSource } from '@/test/fakes/createFakeRandomSource';
import { createFakeSyncTransport, FAKE_SERVER_URL } from '@/test/fakes/createFakeSyncTransport';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';

export const TEST_EMAIL = 'mira@example.com';

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;

/** Signs in through the API. `server` is the fake or the real one. */
export async function createSession(server, transport, email = TEST_EMAIL) {
  const serverUrl = server.serverUrl ?? FAKE_SERVER_URL;
  const api = createApiClient(transport, { serverUrl });
  await api.requestCode(email);
  return { ...(await api.verifyCode(email, await server.getCode(email))), serverUrl, email };
}

/** A signed-in phone without a store or timers: the app's sync code on real SQL, run step by step. */
export async function createSyncClient(
  server,
  { transport = createFakeSyncTransport(server), email = TEST_EMAIL, random = createFakeRandomSource() } = {},
) {
  const session = await createSession(server, transport, email);
  const database = await createTestDatabase();
  await replaceBinding(database, session);
  const documents = createFakeFileStore();
  const controller = new AbortController();
  const context = {
    api: createApiClient(transport, { serverUrl: session.serverUrl, getToken: () => session.token }),
    database,
    photos: createPhotoStore(documents, createFakeImageCodec()),
    clock: createFakeClock('2027-06-14T12:00:00Z'),
    random,
    signal: controller.signal,
    canUpload: true,
  };

  function runCommand(command, argument?) {
    const fields = { now: context.clock.now(), createId: random.createId, hasUnlimitedMemories: true };
    return database.runTransaction((transaction) =>
      command(transaction, buildWriteContext(fields), argument),
    );
  }

  async function transferPhotos() {
    while (await downloadNextPhotos(context, []));
    while (await uploadNextPhotos(context, () => syncRecords(context).then(() => true)));
  }

  return {
    context,
    controller,
    database,
    documents,
    session,
    transport,
    runCommand,
    transferPhotos,
    syncRecords: () => syncRecords(context),
    async syncAll() {
      await syncRecords(context);
      await transferPhotos();
    },
    /** Creates the memory `id`, or changes `fields` of it. */
    async saveMemory(id: string, fields = {}) {
      const stored = await getMemory(database, id);
      await runCommand(saveMemory, buildMemoryInput({ ...stored, id, ...fields }));
    },
    deleteMemory: (id: string) => runCommand(deleteMemory, id),
    importPhoto: (name = 'lake') => context.photos.importPhoto(`file:///${name}.jpg`, random.createId()),
    getMemoryRow: (id: string) => memoryTable.getById(database, id),
    getLiveMemories: () => memoryTable.select(database, 'WHERE deletedAt IS NULL ORDER BY id'),
    getLiveConflicts: () => conflictTable.select(database, 'WHERE deletedAt IS NULL ORDER BY id'),
    getSummary: () => getSyncSummary(database),
  };
}
