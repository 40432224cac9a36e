import { screen, waitFor } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import { pressButton } from '@/test/support/editorActions';
import { buildDayOneJournal, toBytes } from '@/test/support/importFixtures';
import { renderApplication } from '@/test/support/renderApplication';
import { buildPhotoFile, listMemories, readZip } from '@/test/support/transfer';

async function chooseFile(content) {
  const application = await renderApplication({ path: 'settings' });
  await pressButton('Bring in another journal');
  application.services.transferFiles.setPickedFile(toBytes(content));
  await pressButton('Choose a file');
  return application;
}

test('acceptance check 11: a premium export shares a ZIP with memories.json and the photos, and the counts match', async () => {
  const files = [buildPhotoFile(), buildPhotoFile()];
  const memories = [buildMemory({ photos: files.map(({ photo }) => photo) }), buildMemory(), buildMemory()];
  const { services } = await renderApplication({ path: 'settings', isPremium: true, memories });
  for (const { photo, bytes } of files) await services.photos.writePhoto(photo, bytes);

  await pressButton('Export');
  await pressButton('Export everything');

  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
  const zip = readZip(services.transferFiles.getExportedFiles()[0]);
  expect(zip.readJson('manifest.json').counts).toMatchObject({ memories: 3, photos: 2 });
  expect(zip.readJson('memories.json')).toHaveLength(3);
  expect(Object.keys(zip.files).filter((name) => name.endsWith('.jpg'))).toHaveLength(2);
});

test('opens the Paywall when a free user exports', async () => {
  await renderApplication({ path: 'settings', memories: [buildMemory()] });

  await pressButton('Export');

  expect(await screen.findByText('Volvelle Premium')).toBeOnTheScreen();
});

test('says so when the disk fills during an export', async () => {
  const { services } = await renderApplication({
    path: 'settings',
    isPremium: true,
    memories: [buildMemory()],
  });
  services.transferFiles.freeByteCount = 100;
  await pressButton('Export');

  await pressButton('Export everything');

  expect(await screen.findByText(/ran out of space/)).toBeOnTheScreen();
});

test('previews what comes in now, what needs Premium and what is left out', async () => {
  await chooseFile(buildDayOneJournal({ text: 'Lake', videos: [{}] }, { text: 'Same date' }));

  expect(await screen.findByText('1 entry comes in')).toBeOnTheScreen();
  expect(screen.getByText('1 more needs Premium')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 video' })).toBeOnTheScreen();
});

test('imports after the preview is confirmed', async () => {
  const application = await chooseFile(buildDayOneJournal({ text: '# Lake' }));

  await pressButton('Bring in 1 entry');

  expect(await screen.findByText('Your past is on the wheel')).toBeOnTheScreen();
  expect(await listMemories(application)).toMatchObject([{ date: '2020-06-14', title: 'Lake' }]);
});

test('names the cause when a file is refused', async () => {
  await chooseFile('full_date,mood,note\n01/02/2022,good,Hello');

  expect(await screen.findByText(/“01\/02\/2022” could be day first or month first/)).toBeOnTheScreen();
});

test('offers the whole file after a purchase from the preview', async () => {
  await chooseFile(buildDayOneJournal({ text: 'Lake' }, { text: 'Same date' }));

  await pressButton('See Premium');
  await pressButton('Continue with Yearly');

  expect(await screen.findByText('2 entries come in')).toBeOnTheScreen();
});
