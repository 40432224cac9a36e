import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { buildDayOneJournal, buildZip } from '@/test/support/importFixtures';
import { startStore } from '@/test/support/startStore';
import { createSyncClient } from '@/test/support/sync/createSyncClient';
import { runImport } from '@/test/support/transfer';

function buildJournalZip({ text = 'Trip', photo = 'photo' } = {}) {
  return buildZip({
    'Journal.json': buildDayOneJournal({ text, photos: [{ md5: 'a' }] }),
    'photos/a.jpeg': photo,
  });
}

/** The fake codec gives each phone other photo bytes, as two platforms' encoders do. */
async function importOnNewPhone(server, zip = buildJournalZip()) {
  const phone = await createSyncClient(server);
  const services = { database: phone.database, photos: phone.context.photos };
  await runImport(await startStore({ isPremium: true, services }), zip);
  return phone;
}

async function importOnTwoPhones(secondZip = buildJournalZip()) {
  const server = createFakeSyncServer();
  const phones = [await importOnNewPhone(server), await importOnNewPhone(server, secondZip)];
  const [{ id: memoryId }] = await phones[0].getLiveMemories();
  async function syncPhones() {
    for (const phone of [...phones, ...phones]) await phone.syncAll();
  }
  return { server, phones, memoryId, syncPhones };
}

async function countPhotoFiles(phone) {
  const [{ photos }] = await phone.getLiveMemories();
  return photos.filter(({ id }) => phone.context.photos.getPhotoUri(id) !== null).length;
}

test('the same entry makes no conflict', async () => {
  const { phones, syncPhones } = await importOnTwoPhones();

  await syncPhones();

  for (const phone of phones) expect(await phone.getLiveConflicts()).toEqual([]);
});

test('both phones and a third one have the photo', async () => {
  const { server, phones, syncPhones } = await importOnTwoPhones();
  await syncPhones();
  const thirdPhone = await createSyncClient(server);

  await thirdPhone.syncAll();

  expect(await Promise.all([...phones, thirdPhone].map(countPhotoFiles))).toEqual([1, 1, 1]);
});

test.each([0, 1])('an edit on phone %i replaces the other import, with its photo', async (editorIndex) => {
  const { phones, memoryId, syncPhones } = await importOnTwoPhones();
  const otherPhone = phones[1 - editorIndex];
  await phones[editorIndex].saveMemory(memoryId, { note: 'Edited' });

  await syncPhones();

  expect(await otherPhone.getLiveMemories()).toMatchObject([{ note: 'Edited' }]);
  expect(await otherPhone.getLiveConflicts()).toEqual([]);
  expect(await countPhotoFiles(otherPhone)).toBe(1);
});

test('a deletion on one phone leaves no conflict', async () => {
  const { phones, memoryId, syncPhones } = await importOnTwoPhones();
  await phones[0].deleteMemory(memoryId);

  await syncPhones();

  expect(await phones[1].getLiveConflicts()).toEqual([]);
});

test.each([{ text: 'Rewritten' }, { photo: 'another photo' }])(
  'an entry that was exported again with %j keeps both versions',
  async (change) => {
    const { phones, syncPhones } = await importOnTwoPhones(buildJournalZip(change));

    await syncPhones();

    expect(await phones[0].getLiveConflicts()).toHaveLength(1);
  },
);
