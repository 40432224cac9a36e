import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { createCameraJpeg } from '@/test/support/createCameraJpeg';
import {
  chooseYear,
  clickButton,
  getEditorInput,
  getSamplePhotoPaths,
  openEditor,
  pickPhotos,
} from '@/test/support/editorSteps';
import { expect, openPreview, test } from '@/test/support/preview';
import { openFromSettings } from '@/test/support/transferPreview';

const getTileImage = (page, name) => page.getByRole('button', { name }).locator('img');

/** Returns the first photo record of an export, and its file. */
async function exportFirstPhoto(page) {
  await openFromSettings(page, 'Export', { journal: 'empty', premium: 'yearly' });
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export everything');
  const files = unzipSync(await readFile(await (await download).path()));
  const [record] = JSON.parse(Buffer.from(files['photos.json']).toString());
  return { record, bytes: files[record.file] };
}

test('a memory with photos dated five years ago is badged after a restart', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await openEditor(page);
  await chooseYear(page, 2022);
  await getEditorInput(page, 'Title').fill('The last ferry to Hydra');
  await pickPhotos(page, getSamplePhotoPaths('sea', 'dusk'));
  await expect(page.getByText('2 of 10')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('Saved to June 14, 2022')).toBeVisible();

  await openPreview(page, '/day/06-14', { journal: 'empty' });

  await expect(page.getByText('5 years ago').last()).toBeVisible();
  const card = page.getByRole('button', { name: /The last ferry to Hydra/ });
  await expect(card.locator('[data-testid^="photo-"]')).toHaveCount(2);
});

test('a sideways camera JPEG is stored upright at 1536×2048, without GPS tags', async ({ page }) => {
  const cameraJpeg = await createCameraJpeg();
  expect(await sharp(cameraJpeg.buffer).metadata()).toMatchObject({
    width: 4032,
    height: 3024,
    orientation: 6,
  });
  await openPreview(page, '/', { journal: 'empty' });
  await openEditor(page);

  await pickPhotos(page, cameraJpeg);
  await expect(page.getByText('1 of 10')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Saved to/)).toBeVisible();

  const { record, bytes } = await exportFirstPhoto(page);
  const metadata = await sharp(bytes).metadata();
  expect(record).toMatchObject({ width: 1536, height: 2048 });
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect(metadata.exif).toBeUndefined();
});

test.describe('in a time zone far from the camera’s', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a photo’s capture date is offered as the camera recorded it', async ({ page }) => {
    await openPreview(page, '/', { journal: 'empty' });
    await openEditor(page);
    await pickPhotos(page, await createCameraJpeg());

    await clickButton(page, 'Use that date');

    await expect(page.getByRole('button', { name: 'Date: June 14, 2022' })).toBeVisible();
  });
});

test('a draft with a photo survives a reload', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await openEditor(page);
  await pickPhotos(page, getSamplePhotoPaths('sea'));
  await getEditorInput(page, 'Note').pressSequentially('Peaches');
  await expect(getTileImage(page, 'Photo 1 of 1')).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await openPreview(page, '/', { journal: 'empty' });
  await openEditor(page);

  await expect(getEditorInput(page, 'Note')).toHaveValue('Peaches');
  await expect(getTileImage(page, 'Photo 1 of 1')).toBeVisible();
});

test('holding and dragging a photo reorders it', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty', share: 'images' });
  const firstSource = await getTileImage(page, 'Photo 1 of 2').getAttribute('src');

  await page.getByRole('button', { name: 'Photo 1 of 2' }).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  const target = await page.getByRole('button', { name: 'Photo 2 of 2' }).boundingBox();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(getTileImage(page, 'Photo 2 of 2')).toHaveAttribute('src', firstSource);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeHidden();
});

test('a share opens the Editor once, and not again after a reload', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty', share: 'images' });
  await expect(page.getByText('2 of 10')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('Saved to June 14, 2027')).toBeVisible();

  await page.reload();
  await openEditor(page);

  await expect(page.getByText('0 of 10')).toBeVisible();
});
