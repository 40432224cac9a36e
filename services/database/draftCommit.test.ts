import { buildMemory, buildPhoto, buildPlace, buildSong, buildWriteContext } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { applyDraftChanges, createBlankDraft, createDraftFromMemory } from '@/utils/drafts';

import { commitDraft } from './draftCommit';
import { getDrafts, loadSession, writeDraft } from './draftStorage';
import { setMemoryMuted } from './memoryCommands';
import { getMemory } from './memoryQueries';
import { setPlaceFavourite } from './placeQueries';
import { conflictTable, memoryTable, placeTable, songTable } from './tables';

const context = buildWriteContext();
const place = buildPlace({ source: 'current' });
const memory = buildMemory({ date: '2022-06-14', note: 'Saved', placeId: place.id });
const newDraft = { ...createBlankDraft('draft', '2022-06-14'), note: 'New' };
let database;
let editDraft;

beforeEach(async () => {
  database = await createTestDatabase();
  await placeTable.upsert(database, [place]);
  await memoryTable.upsert(database, [memory]);
  editDraft = { ...createDraftFromMemory(await getMemory(database, memory.id)), note: 'Edited' };
});

test('a draft that the free limit refuses is kept', async () => {
  await writeDraft(database, newDraft, 1);

  expect(await commitDraft(database, context, newDraft)).toBe('limitReached');
  expect(await getDrafts(database)).toEqual([newDraft]);
});

test('a saved photo carries no capture date', async () => {
  const photo = buildPhoto();

  await commitDraft(database, context, { ...editDraft, photos: [{ ...photo, captureDate: '2019-01-01' }] });

  expect((await memoryTable.getById(database, memory.id)).photos).toEqual([photo]);
});

test('an unsynced version that was written after the draft began is kept as a conflict', async () => {
  await memoryTable.upsert(database, [{ ...memory, note: 'Restored', changeId: 'restored', isDirty: true }]);

  await commitDraft(database, context, editDraft);

  expect(await conflictTable.select(database, '')).toMatchObject([
    { id: 'restored', memory: { note: 'Restored' } },
  ]);
});

test('a synced edit that the draft has not seen is not its ancestor', async () => {
  await memoryTable.upsert(database, [{ ...memory, note: 'Remote', changeId: 'remote', isDirty: false }]);

  await commitDraft(database, context, editDraft);

  expect((await getMemory(database, memory.id)).ancestorIds).toEqual([memory.changeId]);
});

test('a mute after the draft began is its ancestor, not a conflict', async () => {
  await setMemoryMuted(database, context, memory.id, true);
  const { changeId } = await getMemory(database, memory.id);

  await commitDraft(database, context, editDraft);

  expect((await getMemory(database, memory.id)).ancestorIds).toContain(changeId);
  expect(await conflictTable.select(database, '')).toEqual([]);
});

test('a favourite that was set after the draft began stays set', async () => {
  await setPlaceFavourite(database, context, { id: place.id, favourite: true });

  await commitDraft(database, context, editDraft);

  expect(await placeTable.getById(database, place.id)).toMatchObject({ favourite: true });
});

test('a current-location place is erased when an edit removes it from its last memory', async () => {
  await commitDraft(database, context, { ...editDraft, place: null });

  expect(await placeTable.getById(database, place.id)).toMatchObject({ lat: 0, deletedAt: context.now });
});

describe.each([
  ['song', songTable, buildSong],
  ['place', placeTable, buildPlace],
])('a picked %s', (field, table, buildAttachment) => {
  const blankDraft = createBlankDraft('draft', '2021-01-01');

  async function pickThenChangeElsewhere(draft, favourite) {
    const attachment = buildAttachment({ favourite: !favourite });
    await table.upsert(database, [{ ...attachment, favourite }]);
    return applyDraftChanges(draft, { [field]: attachment });
  }

  async function commitAndReadFavourite(draft) {
    await commitDraft(database, context, draft);
    return (await table.getById(database, draft[field].id)).favourite;
  }

  test.each([true, false])(
    'of a new memory keeps a favourite that became %s elsewhere',
    async (favourite) => {
      const draft = await pickThenChangeElsewhere(blankDraft, favourite);

      expect(await commitAndReadFavourite(draft)).toBe(favourite);
    },
  );

  test('of an edited memory keeps a favourite that was set elsewhere', async () => {
    const draft = await pickThenChangeElsewhere(editDraft, true);

    expect(await commitAndReadFavourite(draft)).toBe(true);
  });

  test('shows its current favourite when the draft is resumed', async () => {
    await writeDraft(database, await pickThenChangeElsewhere(blankDraft, true), 1);

    const session = await loadSession(database, { id: 'draft', blankId: 'blank' }, context.today);

    expect(session.draft[field].favourite).toBe(true);
  });

  test('takes the favourite that was set in the draft', async () => {
    const attachment = buildAttachment();
    await table.upsert(database, [attachment]);
    const draft = applyDraftChanges(blankDraft, { [field]: attachment });

    const toggledDraft = applyDraftChanges(draft, { [field]: { ...attachment, favourite: true } });

    expect(await commitAndReadFavourite(toggledDraft)).toBe(true);
  });

  test('takes the favourite of a draft that version 1.0 stored', async () => {
    const attachment = buildAttachment();
    await table.upsert(database, [attachment]);
    const { editedFavouriteIds, ...draft } = { ...blankDraft, [field]: { ...attachment, favourite: true } };
    await writeDraft(database, draft, 1);

    const [storedDraft] = await getDrafts(database);

    expect(await commitAndReadFavourite(storedDraft)).toBe(true);
  });
});
