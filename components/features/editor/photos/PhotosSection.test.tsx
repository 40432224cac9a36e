import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMemory, buildPhoto } from '@/test/factories';
import { buildSourceImage } from '@/test/fakes/createFakePhotoPicker';
import {
  openEditor,
  pickPhotos,
  pressButton,
  readDrafts,
  readMemories,
  renderEditorOf,
  waitForEditorToClose,
} from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const buildPhotos = (photoCount) => Array.from({ length: photoCount }, () => buildPhoto());

async function renderWithLibrary(images) {
  const { services } = await renderApplication();
  services.photoPicker.pickFromLibrary.mockResolvedValue(images);
  await openEditor();
  await pickPhotos();
  return { services };
}

describe('adding', () => {
  test('saves a camera photo with its file', async () => {
    const { services } = await renderApplication();
    await openEditor();

    await pickPhotos('Take a photo');
    await screen.findByRole('button', { name: 'Add photos' });
    await screen.findByText('1 of 10');
    await pressButton('Save');
    await waitForEditorToClose();

    const [{ photos }] = await readMemories(services);
    expect(services.photos.getPhotoUri(photos[0].id)).not.toBeNull();
  });

  test('reports the photos over the limit', async () => {
    await renderWithLibrary(Array.from({ length: 12 }, () => buildSourceImage()));

    expect(await screen.findByText('2 photos were left out: a memory holds 10.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test('keeps the readable photos and reports the others', async () => {
    await renderWithLibrary([buildSourceImage('corrupt'), buildSourceImage()]);

    expect(await screen.findByText('1 photo couldn’t be read and was left out.')).toBeVisible();
    expect(screen.getByText('1 of 10')).toBeVisible();
  });

  test('releases the picker’s copy', async () => {
    const image = buildSourceImage();
    await renderWithLibrary([image]);

    await screen.findByText('1 of 10');

    expect(image.release).toHaveBeenCalledTimes(1);
  });

  test('offers the system settings when the camera is denied', async () => {
    const { services } = await renderApplication();
    services.photoPicker.takePhoto.mockResolvedValue('denied');
    await openEditor();

    await pickPhotos('Take a photo');
    await pressButton('Open Settings');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('reports a picker that fails', async () => {
    const { services } = await renderApplication();
    services.photoPicker.pickFromLibrary.mockRejectedValue(new Error('Cannot load representation'));
    await openEditor();

    await pickPhotos();

    expect(await screen.findByText(/Those photos couldn’t be loaded/)).toBeVisible();
  });

  test('adds the photo that was being taken when the system ended the app', async () => {
    const { services } = await renderApplication();
    services.photoPicker.recoverPendingImages.mockResolvedValueOnce([buildSourceImage()]);

    await openEditor();

    expect(await screen.findByText('1 of 10')).toBeVisible();
  });

  test('asks before closing during an import', async () => {
    const { services } = await renderApplication();
    jest.spyOn(services.photos, 'importPhoto').mockReturnValue(new Promise(() => {}));
    await openEditor();
    await pickPhotos();
    await screen.findByLabelText('Adding a photo');

    await pressButton('Close');

    expect(screen.getByText(/Some photos are still being added/)).toBeVisible();
  });
});

describe('capture date', () => {
  test('becomes the memory’s date in one tap', async () => {
    await renderWithLibrary([buildSourceImage('old', '2019-08-03')]);

    await pressButton('Use that date');

    expect(screen.getByRole('button', { name: 'Date: August 3, 2019' })).toBeVisible();
  });

  test('is not offered again after it is dismissed', async () => {
    await renderWithLibrary([buildSourceImage('old', '2019-08-03'), buildSourceImage('older', '2018-01-01')]);
    await screen.findByText('2 of 10');

    await pressButton('Dismiss');

    expect(screen.queryByText(/Photo taken on/)).toBeNull();
  });
});

describe('arranging', () => {
  const [first, second, third] = buildPhotos(3);
  const memory = buildMemory({ photos: [first, second, third] });

  test.each([
    ['Make it the cover', [second, first, third]],
    ['Move later', [first, third, second]],
    ['Remove photo', [first, third]],
  ])('"%s" applies to the tapped photo', async (action, expectedPhotos) => {
    const { services } = await renderEditorOf(memory);

    await pressButton('Photo 2 of 3');
    await pressButton(action);

    expect(await readDrafts(services)).toMatchObject([{ photos: expectedPhotos }]);
  });

  test('a screen-reader action moves the photo', async () => {
    const { services } = await renderEditorOf(memory);

    await fireEvent(screen.getByRole('button', { name: 'Photo 3 of 3' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveEarlier' },
    });

    expect(await readDrafts(services)).toMatchObject([{ photos: [first, third, second] }]);
  });

  test('a drag moves the photo to the tile under it', async () => {
    const { services } = await renderEditorOf(memory);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('photo-drag-0'), [
        {},
        {},
        { translationX: 1000, translationY: 0 },
      ]),
    );

    expect(await readDrafts(services)).toMatchObject([{ photos: [second, third, first] }]);
  });
});
