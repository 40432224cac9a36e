import { buildPhoto } from '@/test/factories';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { createFakeImageCodec } from '@/test/fakes/createFakeImageCodec';

import { createPhotoStore } from './createPhotoStore';

test('finds a photo after the document directory has moved', async () => {
  const documents = createFakeFileStore('file:///before');
  await createPhotoStore(documents, createFakeImageCodec()).importPhoto('file:///picked.jpg', 'photo');

  const movedStore = createPhotoStore(
    createFakeFileStore('file:///after', documents.files),
    createFakeImageCodec(),
  );

  expect(movedStore.getPhotoUri('photo')).toBe('file:///after/photos/photo.jpg');
});

test('refuses bytes that do not match the hash', async () => {
  const store = createPhotoStore(createFakeFileStore(), createFakeImageCodec());
  const photo = buildPhoto();

  await expect(store.writePhoto(photo, new Uint8Array(3))).rejects.toThrow('sha256');
  expect(store.getPhotoUri(photo.id)).toBeNull();
});
