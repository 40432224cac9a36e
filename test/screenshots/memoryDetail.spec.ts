import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('Memory detail with photos', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  await page.getByText('The last ferry to Hydra').click();
  await expect(page.getByRole('heading', { name: 'The last ferry to Hydra' })).toBeVisible();
  await captureScreenshots(page, 'memory-detail');

  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await captureScreenshots(page, 'memory-photo-viewer');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreenshots(page, 'memory-delete');

  await page.getByRole('button', { name: 'Delete memory' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreenshots(page, 'memory-deleted');
});

test('Memory detail without photos', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  await page.getByText('Mira rode without stabilisers').click();
  await expect(page.getByText('Mira rode without stabilisers').last()).toBeVisible();
  await captureScreenshots(page, 'memory-detail-text');
});

test('Memory detail when unreadable', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  await page.getByText('Kitchen dancing').waitFor();
  await setSwitches(page, { storage: 'failing' });
  await page.getByText('Kitchen dancing').click();
  await expect(page.getByText('This memory didn’t open')).toBeVisible();
  await captureScreenshots(page, 'memory-error');
});

test('Memory detail for an unknown id', async ({ page }) => {
  await openPreview(page, '/memory/unknown');
  await expect(page.getByText('This memory isn’t here')).toBeVisible();
  await captureScreenshots(page, 'memory-not-found');
});
