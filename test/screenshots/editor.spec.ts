import { captureScreenshots } from '@/test/support/captureScreenshots';
import {
  chooseYear,
  clickButton,
  getEditorInput,
  getSamplePhotoPaths,
  openEditor,
  pickPhotos,
} from '@/test/support/editorSteps';
import { createCameraJpeg } from '@/test/support/createCameraJpeg';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

const TITLE = 'The last ferry to Hydra';
const NOTE =
  'We ran for it with the bags open and still had time for peaches. No cars on the island, only donkeys and the sound of rigging. ';

async function writeMemory(page, title = TITLE, note = NOTE) {
  await openEditor(page);
  await getEditorInput(page, 'Title').fill(title);
  await getEditorInput(page, 'Note').fill(note);
}

test('writing a memory', async ({ page }) => {
  await openPreview(page, '/', { premium: 'lifetime' });
  await openEditor(page);
  await captureScreenshots(page, 'editor-blank');

  await getEditorInput(page, 'Title').fill(TITLE);
  await getEditorInput(page, 'Note').fill(NOTE);
  await chooseYear(page, 2022);
  await clickButton(page, /^Category: /);
  await captureScreenshots(page, 'editor-category');
  await page.getByRole('radio', { name: 'Science' }).click();
  await pickPhotos(page, getSamplePhotoPaths('sea', 'dusk'));
  await expect(page.getByText('2 of 10')).toBeVisible();
  await captureScreenshots(page, 'editor');

  await clickButton(page, 'Photo 2 of 2');
  await captureScreenshots(page, 'editor-photo-actions');
});

test('the date sheet', async ({ page }) => {
  await openPreview(page);
  await openEditor(page);
  await clickButton(page, /^Date: /);
  await captureScreenshots(page, 'editor-date-days');
  await page.getByRole('radio', { name: '2027' }).click();
  await captureScreenshots(page, 'editor-date-years');
  await clickButton(page, '2027');
  await captureScreenshots(page, 'editor-date-months');
});

test('photo sources, a denied camera and a capture date', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty', camera: 'denied' });
  await openEditor(page);
  await clickButton(page, 'Add photos');
  await captureScreenshots(page, 'editor-photo-sources');
  await clickButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshots(page, 'editor-camera-denied');

  await pickPhotos(page, await createCameraJpeg());
  await expect(page.getByRole('button', { name: 'Use that date' })).toBeVisible();
  await captureScreenshots(page, 'editor-capture-date');
});

test('drafts', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await writeMemory(page);
  await pickPhotos(page, getSamplePhotoPaths('sea'));
  await expect(page.getByText('1 of 10')).toBeVisible();
  await clickButton(page, 'Close');
  await openEditor(page);
  await captureScreenshots(page, 'editor-draft-resumed');
  await clickButton(page, 'Discard');
  await captureScreenshots(page, 'editor-draft-discard');
  await clickButton(page, 'Keep it');

  await clickButton(page, 'Start a new memory');
  await getEditorInput(page, 'Note').fill('Swifts over the allotments, first of the year');
  await clickButton(page, '1 other draft');
  await clickButton(page, 'Start a new memory');
  await clickButton(page, '2 other drafts');
  await clickButton(page, /^Discard the draft “Swifts/);
  await captureScreenshots(page, 'editor-drafts');
});

test('the free limit, and an existing memory', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await writeMemory(page);
  await clickButton(page, 'Save');
  await writeMemory(page, 'Swifts', 'First of the year, over the allotments.');
  await expect(page.getByText('This date already has its memory')).toBeVisible();
  await captureScreenshots(page, 'editor-free-limit');

  await clickButton(page, 'Add to that memory');
  await expect(getEditorInput(page, 'Title')).toHaveValue(TITLE);
  await page.getByRole('button', { name: 'Delete', exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'editor-existing');
});

test('the longest title and note', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await writeMemory(page, `${TITLE}, `.repeat(5).slice(0, 120), NOTE.repeat(80).slice(0, 10_000));
  await getEditorInput(page, 'Title').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'editor-longest');
});

test('storage failures', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await setSwitches(page, { storage: 'full' });
  await writeMemory(page);
  await clickButton(page, 'Save');
  await captureScreenshots(page, 'editor-save-failed');
  await clickButton(page, 'Close');
  await captureScreenshots(page, 'editor-close-unsaved');

  await clickButton(page, 'Close anyway');
  await setSwitches(page, { storage: 'failing' });
  await clickButton(page, 'Add a memory');
  await expect(page.getByText('The page didn’t open')).toBeVisible();
  await captureScreenshots(page, 'editor-load-failed');
});

test('shared text over the limit', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty', share: 'tooLong' });
  await clickButton(page, 'Save');
  await page.getByText(/characters too many/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'share-too-long');
});

for (const [share, expectedText, name] of [
  ['song', 'Draft saved', 'share-song'],
  ['tooManyImages', '3 photos were left out', 'share-too-many-images'],
  ['unsupported', 'Nothing was added', 'share-unsupported'],
] as const) {
  test(`the share "${share}"`, async ({ page }) => {
    await openPreview(page, '/', { journal: 'empty', share });
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, name);
  });
}
