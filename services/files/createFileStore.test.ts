import { Directory, Paths } from 'expo-file-system';

import { createFileStore } from './createFileStore';

function createEmptyStore() {
  return createFileStore(
    new Directory(Paths.document, expect.getState().currentTestName.replaceAll(' ', '-')),
  );
}

test('replaces a file and leaves no temporary one', async () => {
  const store = createEmptyStore();
  await store.writeBytes('photos/a.jpg', Uint8Array.of(1));

  await store.writeBytes('photos/a.jpg', Uint8Array.of(2, 3));

  expect([...(await store.readBytes('photos/a.jpg'))]).toEqual([2, 3]);
  expect(await store.listFileNames('photos')).toEqual(['a.jpg']);
});

test('lists no files in a missing directory', async () => {
  expect(await createEmptyStore().listFileNames('photos')).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(createEmptyStore().deleteFile('photos/a.jpg')).resolves.toBeUndefined();
});

test('deletes a directory with its files', async () => {
  const store = createEmptyStore();
  await store.writeBytes('photos/a.jpg', Uint8Array.of(1));

  await store.deleteDirectory('photos');

  expect(store.hasFile('photos/a.jpg')).toBe(false);
});
