import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, test } from '@/test/support/preview';

test('Settings and the appearance sheet', async ({ page }) => {
  await openPreview(page, '/settings');
  await captureScreenshots(page, 'settings');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
  await captureScreenshots(page, 'settings-appearance');
});

test('a database that does not open', async ({ page }) => {
  await openPreview(page, '/', { storage: 'unopenable' });
  await expect(page.getByText('Your journal didn’t open')).toBeVisible();
  await captureScreenshots(page, 'startup-failure');
});

test('About', async ({ page }) => {
  await openPreview(page, '/settings');
  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('Our promise')).toBeVisible();
  await captureScreenshots(page, 'about');
});
