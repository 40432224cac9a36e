import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createTransferFiles } from './createTransferFiles';

jest.mock('expo-document-picker');

const transferFiles = createTransferFiles();

function mockPickedFile(bytes) {
  const file = new File(Paths.cache, 'copy.zip');
  file.create({ overwrite: true });
  file.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'Journal.zip' }] });
  return file;
}

test('resolves with null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await transferFiles.pickFile()).toBeNull();
});

test('reads a picked file at any offset', async () => {
  mockPickedFile([1, 2, 3, 4]);

  const picked = await transferFiles.pickFile();

  expect([picked.size, [...(await picked.read(2, 9))], [...(await picked.read(0, 1))]]).toEqual([
    4,
    [3, 4],
    [1],
  ]);
});

test('deletes the copy of a picked file on close', async () => {
  const file = mockPickedFile([1]);

  (await transferFiles.pickFile()).close();

  expect(file.exists).toBe(false);
});

test('appends chunks to an export file', async () => {
  const writer = transferFiles.createExportFile('a.zip');

  writer.write(Uint8Array.of(1, 2));
  writer.write(Uint8Array.of(3));
  writer.close();

  expect([...(await new File(writer.getUri()).bytes())]).toEqual([1, 2, 3]);
});

test('deletes the export files', async () => {
  const writer = transferFiles.createExportFile('a.zip');
  writer.close();

  await transferFiles.deleteExportFiles();

  expect(new File(writer.getUri()).exists).toBe(false);
});
