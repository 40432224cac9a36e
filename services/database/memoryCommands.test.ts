import {
  buildMemory,
  buildMemoryInput,
  buildPhoto,
  buildPlace,
  buildSong,
  buildWriteContext,
} from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';

import { deleteMemory, restoreMemory, saveMemory, setMemoryMuted } from './memoryCommands';
import { getMemory } from './memoryQueries';
import { memoryTable, songTable } from './tables';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function runCommand(command, argument, contextFields = {}) {
  return database.runTransaction((transaction) =>
    command(transaction, buildWriteContext(contextFields), argument),
  );
}

describe('saveMemory', () => {
  test('stores the text, the photo order, the song and the place', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const input = buildMemoryInput({
      note: "'); DROP TABLE memories; --",
      photos,
      song: buildSong(),
      place: buildPlace(),
    });

    await runCommand(saveMemory, input);

    expect(await getMemory(database, input.id)).toMatchObject({
      note: input.note,
      photos,
      song: { title: 'Slow Harbour' },
      place: { name: 'Hydra' },
    });
  });

  test('stores nothing when one part is invalid', async () => {
    const input = buildMemoryInput({ song: buildSong(), place: buildPlace({ lat: 91 }) });

    await expect(runCommand(saveMemory, input)).rejects.toThrow('lat');

    expect(await songTable.select(database, '')).toEqual([]);
  });

  test.each([
    ['a future date', { date: '2027-06-15' }, 'after today'],
    ['a title of 121 code points', { title: 'x'.repeat(121) }, 'exceeds 120'],
    ['a note of 10,001 code points', { note: 'x'.repeat(10_001) }, 'exceeds 10000'],
    ['11 photos', { photos: Array.from({ length: 11 }, () => buildPhoto()) }, 'photos'],
  ])('rejects %s', async (_description, fields, expectedMessage) => {
    await expect(runCommand(saveMemory, buildMemoryInput(fields))).rejects.toThrow(expectedMessage);
  });

  test('accepts a title of 120 emoji', async () => {
    expect(await runCommand(saveMemory, buildMemoryInput({ title: '🎂'.repeat(120) }))).toBe('saved');
  });

  test('writes nothing when nothing changed', async () => {
    const input = buildMemoryInput({ photos: [buildPhoto()] });
    await runCommand(saveMemory, input);

    expect(await runCommand(saveMemory, input)).toBe('unchanged');
  });

  test('increases updatedAt although the clock went back', async () => {
    const input = buildMemoryInput();
    await runCommand(saveMemory, input, { now: 5000 });

    await runCommand(saveMemory, { ...input, title: 'Edited' }, { now: 1000 });

    expect(await getMemory(database, input.id)).toMatchObject({ updatedAt: 5001 });
  });

  test('descends from the version that was opened, not from one that synced meanwhile', async () => {
    await memoryTable.upsert(database, [
      buildMemory({ id: 'memory', changeId: 'remote', ancestorIds: ['opened'] }),
    ]);
    const baseVersion = { changeId: 'opened', ancestorIds: [] };

    await runCommand(saveMemory, buildMemoryInput({ id: 'memory', title: 'Edited', baseVersion }));

    expect(await getMemory(database, 'memory')).toMatchObject({ ancestorIds: ['opened'] });
  });

  test('does not rewrite an existing song that it attaches', async () => {
    const song = buildSong({ isDirty: false });
    await songTable.upsert(database, [song]);

    await runCommand(saveMemory, buildMemoryInput({ song }));

    expect(await songTable.getById(database, song.id)).toEqual(song);
  });
});

describe('deletion', () => {
  const memory = buildMemory({ note: 'Kept', photos: [buildPhoto()] });

  beforeEach(async () => {
    await memoryTable.upsert(database, [memory]);
    await runCommand(deleteMemory, memory.id);
  });

  test('hides the memory', async () => {
    expect(await getMemory(database, memory.id)).toBeNull();
  });

  test('is undone with the text and the photos', async () => {
    await runCommand(restoreMemory, memory.id);

    expect(await getMemory(database, memory.id)).toMatchObject({ note: 'Kept', photos: memory.photos });
  });

  test('is not undone past the free limit', async () => {
    await runCommand(saveMemory, buildMemoryInput({ date: memory.date }));

    expect(await runCommand(restoreMemory, memory.id)).toBe('limitReached');
  });
});

test.each(['first', 'second'])(
  'muting the %s part of an imported entry mutes that entry alone',
  async (memoryId) => {
    await memoryTable.upsert(database, [
      buildMemory({ id: 'first' }),
      buildMemory({ id: 'second', continuationOfId: 'first' }),
      buildMemory({ id: 'unrelated' }),
    ]);

    await setMemoryMuted(database, buildWriteContext(), memoryId, true);

    expect(await memoryTable.select(database, 'WHERE isMuted ORDER BY id')).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
  },
);
