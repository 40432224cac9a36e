import { DAY_MS } from '@/constants/time';
import { createSeededRandom } from '@/dev/journals/createSeededRandom';
import { restoreMemory } from '@/services/database/memoryCommands';
import { ApiError } from '@/services/sync/ApiError';
import { resumeAllDownloads } from '@/services/sync/photoQueues';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { createSyncClient, type SyncClient } from '@/test/support/sync/createSyncClient';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 50);
const STEP_COUNT = 80;
const MEMORY_IDS = ['first', 'second', 'third', 'fourth'];
const CLOCK_SKEWS_MS = [-2 * DAY_MS, 0, 3 * DAY_MS];

/** Three phones write, delete, restore and sync at random, while the server purges, backs up and is restored. */
async function runSimulation(seed: number) {
  const getFraction = createSeededRandom(seed);
  const pickItem = (items) => items[Math.floor(getFraction() * items.length)];
  const createHex = () => Math.floor(getFraction() * 16).toString(16);
  const random = {
    getFraction,
    createId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createHex),
  };

  const server = createFakeSyncServer({ pageSize: 2 });
  const clients: SyncClient[] = [];
  for (const skewMs of CLOCK_SKEWS_MS) {
    clients.push(await createSyncClient(server, { random }));
    clients.at(-1).context.clock.advanceTime(skewMs);
  }
  let backup = server.createBackup();
  let editCount = 0;
  /** The notes that no user has seen and then replaced or deleted. */
  const expectedNotes = new Set<string>();

  async function editMemory(client: SyncClient) {
    const memoryId = pickItem(MEMORY_IDS);
    const opened = await client.getMemoryRow(memoryId);
    const baseVersion = opened?.deletedAt === null ? opened : null;
    // A sync can arrive while the Editor is open.
    if (baseVersion && getFraction() < 0.2) await syncUnreliably(client, { editsDuringRequest: false });

    const note = `edit ${(editCount += 1)}`;
    const photos = getFraction() < 0.3 ? [await client.importPhoto(note)] : (baseVersion?.photos ?? []);
    await client.saveMemory(memoryId, { note, photos, baseVersion });
    expectedNotes.delete(opened?.note);
    expectedNotes.add(note);
  }

  async function deleteMemory(client: SyncClient) {
    const memory = pickItem(await client.getLiveMemories());
    if (!memory) return;
    await client.deleteMemory(memory.id);
    expectedNotes.delete(memory.note);
  }

  async function restoreDeletedMemory(client: SyncClient) {
    const memoryId = pickItem(MEMORY_IDS);
    await client.runCommand(restoreMemory, memoryId);
  }

  async function syncUnreliably(client: SyncClient, { editsDuringRequest = true } = {}) {
    const { switches } = client.transport;
    switches.interceptResponse = async () => {
      switches.interceptResponse = async () => loseResponseAtRandom();
      if (editsDuringRequest && getFraction() < 0.2) await editWithoutSync(client);
      loseResponseAtRandom();
    };
    try {
      await client.syncAll();
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'unreachable') throw error;
    }
    switches.interceptResponse = async () => undefined;
  }

  function loseResponseAtRandom() {
    if (getFraction() < 0.2) throw new TypeError('Network request failed');
  }

  async function editWithoutSync(client: SyncClient) {
    const memory = pickItem(await client.getLiveMemories());
    if (!memory) return;
    const note = `edit ${(editCount += 1)}`;
    await client.saveMemory(memory.id, { note });
    expectedNotes.delete(memory.note);
    expectedNotes.add(note);
  }

  const weightedSteps = [
    [8, editMemory],
    [10, syncUnreliably],
    [3, deleteMemory],
    [1, restoreDeletedMemory],
    [2, () => server.runPurge()],
    [1, () => (backup = server.createBackup())],
    [1, () => server.restoreBackup(backup)],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) => Array(weight).fill(step));
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    clients.forEach((client) => client.context.clock.advanceTime(1_000));
    await pickItem(steps)(pickItem(clients));
  }

  clients.push(await createSyncClient(server, { random }));
  for (const client of [...clients, ...clients, ...clients]) {
    await resumeAllDownloads(client.database);
    await client.syncAll();
  }
  return { clients, expectedNotes };
}

async function getJournal(client: SyncClient) {
  const memories = await client.getLiveMemories();
  const conflicts = await client.getLiveConflicts();
  return [...memories, ...conflicts.map((conflict) => conflict.memory)];
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three phones and a new one converge and lose no edit with seed %i',
  async (seed) => {
    const { clients, expectedNotes } = await runSimulation(seed);

    const journal = await getJournal(clients[0]);
    expect(journal.map((memory) => memory.note)).toEqual(expect.arrayContaining([...expectedNotes]));
    for (const client of clients) {
      expect(await getJournal(client)).toEqual(journal);
      expect(await client.getSummary()).toMatchObject({ pendingChangeCount: 0, pendingUploadCount: 0 });
      const photos = journal.flatMap((memory) => memory.photos);
      expect(photos.filter((photo) => client.context.photos.getPhotoUri(photo.id) === null)).toEqual([]);
    }
  },
);
