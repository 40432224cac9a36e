import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildMemory, buildPhoto, buildPlace, buildSong } from '@/test/factories';
import { createTestServices } from '@/test/fakes/createTestServices';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';
import { getPhotoLocalUri } from '@/utils/photos';

const place = buildPlace();
const song = buildSong();
const photos = [buildPhoto(), buildPhoto()];

const getPostcard = () => within(screen.getByTestId('postcard'));

async function openShareSheet({ fields = {}, storedPhotos = [] } = {}) {
  const services = await createTestServices();
  for (const { id } of storedPhotos)
    await services.documents.writeBytes(getPhotoLocalUri(id), Uint8Array.of(1));
  const memory = buildMemory({ id: 'ferry', title: 'The last ferry', note: 'We ran for it.', ...fields });
  await renderApplication({
    path: 'memory/ferry',
    memories: [memory],
    places: [place],
    songs: [song],
    services,
  });
  await pressButton('Share');
  return services;
}

test('puts the photo, title, date and badge on the postcard', async () => {
  await openShareSheet({ fields: { photos }, storedPhotos: photos });

  expect(getPostcard().getByTestId(`photo-${photos[0].id}`)).toBeOnTheScreen();
  for (const text of ['The last ferry', 'Tue 14 Jun 2022', '5 years ago']) {
    expect(getPostcard().getByText(text)).toBeOnTheScreen();
  }
});

test('uses the next photo on request', async () => {
  await openShareSheet({ fields: { photos }, storedPhotos: photos });

  await pressButton('Use the next photo');

  expect(getPostcard().getByTestId(`photo-${photos[1].id}`)).toBeOnTheScreen();
});

test('shows the note when no photo file is on the phone', async () => {
  await openShareSheet({ fields: { photos } });

  expect(getPostcard().getByText('We ran for it.')).toBeOnTheScreen();
});

test('shares the captured image as a JPEG file', async () => {
  const { cache, shareSheet } = await openShareSheet();
  const path = 'postcards/volvelle-2022-06-14.jpg';

  await pressButton('Share postcard');

  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith({
      uri: cache.getUri(path),
      name: 'volvelle-2022-06-14.jpg',
      mimeType: 'image/jpeg',
    }),
  );
  expect([...(await cache.readBytes(path))]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

test.each([
  [
    { placeId: place.id, songId: song.id },
    'The last ferry\nJune 14, 2022 · Hydra\n\nWe ran for it.\n\n♪ Slow Harbour · The Lanterns',
  ],
  [{ title: '' }, 'June 14, 2022\n\nWe ran for it.'],
])('shares the fields that the memory has as text (%#)', async (fields, expectedText) => {
  const { shareSheet } = await openShareSheet({ fields });

  await fireEvent.press(screen.getByRole('radio', { name: 'Text' }));
  await pressButton('Share text');

  expect(shareSheet.shareText).toHaveBeenCalledWith(expectedText);
});

test.each([
  ['The view cannot be captured', 'That wasn’t shared. Try again.'],
  ['ENOSPC', /out of space/],
])('explains the failure "%s"', async (errorMessage, expectedText) => {
  const { viewCapture } = await openShareSheet();
  viewCapture.captureJpeg.mockRejectedValue(new Error(errorMessage));

  await pressButton('Share postcard');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('closes before the system’s share sheet opens', async () => {
  const { shareSheet } = await openShareSheet();

  await pressButton('Share postcard');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  expect(screen.queryByTestId('postcard')).toBeNull();
});

test('explains a failure of the system’s share sheet', async () => {
  const { shareSheet } = await openShareSheet();
  shareSheet.shareFile.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share postcard');

  expect(await screen.findByText('That wasn’t shared. Try again.')).toBeOnTheScreen();
});
