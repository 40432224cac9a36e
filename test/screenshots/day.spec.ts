import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('Day with memories', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  await expect(page.getByText('5 years ago')).toBeVisible();
  await captureScreenshots(page, 'day');

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 520);
  await captureScreenshots(page, 'day-scrolled');
});

test('Day with a leap-day memory', async ({ page }) => {
  await openPreview(page, '/day/02-28');
  await page.getByText('Leap day', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'day-leap');
});

test('Day when empty, loading and unreadable', async ({ page }) => {
  await openPreview(page, '/day/07-20', { journal: 'empty' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreenshots(page, 'day-empty');

  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByText('This day didn’t load')).toBeVisible();
  await captureScreenshots(page, 'day-error');

  await setSwitches(page, { storage: 'pending' });
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreenshots(page, 'day-loading');
});

test('Day with a muted memory', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  await page.getByText('Mira rode without stabilisers').click();
  await page.getByRole('button', { name: 'Don’t bring this back' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Muted memory')).toBeVisible();
  await captureScreenshots(page, 'day-muted');

  await page.getByText('Muted memory').click();
  await captureScreenshots(page, 'day-muted-revealed');
});
