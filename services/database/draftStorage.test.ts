import { buildMemory, buildPhoto, buildWriteContext } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { createBlankDraft, createDraftFromMemory } from '@/utils/drafts';

import { getDrafts, loadSession, moveDraftIntoMemory, writeDraft } from './draftStorage';
import { deleteMemory } from './memoryCommands';
import { getReferencedPhotoIds, purgeMemories } from './memoryPurge';
import { memoryTable } from './tables';

const context = buildWriteContext();
const memory = buildMemory({ date: '2022-06-14', note: 'Saved' });
const editDraft = { ...createDraftFromMemory({ ...memory, song: null, place: null }), note: 'Edited' };
const newDraft = { ...createBlankDraft('draft', '2022-06-14'), note: 'New' };
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await memoryTable.upsert(database, [memory]);
});

test('a draft keeps its photo files referenced', async () => {
  const photo = buildPhoto();

  await writeDraft(database, { ...newDraft, photos: [photo] }, 1);

  expect(await getReferencedPhotoIds(database)).toContain(photo.id);
});

test('a draft is not listed while its memory is in Recently Deleted', async () => {
  await writeDraft(database, editDraft, context.now - 1);

  await deleteMemory(database, context, memory.id);

  expect(await getDrafts(database)).toEqual([]);
});

test('a draft written after its memory was deleted is listed', async () => {
  await deleteMemory(database, context, memory.id);

  await writeDraft(database, editDraft, context.now + 1);

  expect(await getDrafts(database)).toEqual([editDraft]);
});

test.each([
  ['erases a draft from before the deletion', context.now - 1, []],
  ['keeps a draft from after the deletion', context.now + 1, [editDraft]],
])('purging a memory %s', async (_description, writtenAt, expectedDrafts) => {
  await writeDraft(database, editDraft, writtenAt);
  await deleteMemory(database, context, memory.id);

  await purgeMemories(database, context, [memory.id]);

  expect(await getDrafts(database)).toEqual(expectedDrafts);
});

test('the add button does not resume changes to a stored memory', async () => {
  await writeDraft(database, editDraft, 1);

  const session = await loadSession(database, { blankId: 'blank' }, context.today);

  expect(session.draft.id).toBe('blank');
});

test('moving a draft into a memory keeps that memory’s unsaved changes', async () => {
  await writeDraft(database, editDraft, 1);
  await writeDraft(database, newDraft, 2);

  await moveDraftIntoMemory(database, newDraft, memory.id, 3);

  expect(await getDrafts(database)).toMatchObject([{ id: memory.id, note: 'Edited\n\nNew' }]);
});
