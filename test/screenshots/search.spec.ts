import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('Search', async ({ page }) => {
  await openPreview(page, '/search');
  const searchField = page.getByRole('searchbox');
  await captureScreenshots(page, 'search-start');

  await setSwitches(page, { storage: 'failing' });
  await searchField.fill('snow');
  await expect(page.getByText('The search didn’t finish')).toBeVisible();
  await captureScreenshots(page, 'search-error');

  await setSwitches(page, { storage: 'pending' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreenshots(page, 'search-loading');

  await setSwitches(page, { storage: 'available' });
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await captureScreenshots(page, 'search-results');

  await searchField.fill('the');
  await expect(page.getByText('Spread across the year')).toBeVisible();
  await captureScreenshots(page, 'search-many-results');

  await page.getByRole('button', { name: 'Year' }).click();
  await captureScreenshots(page, 'search-year');
  await page.getByRole('radio', { name: 'Any year' }).click();

  await searchField.fill('hydra');
  await page.getByRole('checkbox', { name: 'Photo' }).click();
  await expect(page.getByText('The last ferry to Hydra').last()).toBeVisible();
  await captureScreenshots(page, 'search-filtered');

  await page.getByRole('button', { name: 'Category' }).click();
  await captureScreenshots(page, 'search-category');
  await page.getByRole('radio', { name: 'Science' }).click();
  await expect(page.getByText('No memories match')).toBeVisible();
  await captureScreenshots(page, 'search-no-results');
});

test('Search during indexing', async ({ page }) => {
  await openPreview(page, '/search', { journal: 'large', largeSize: '10000' });
  await page.getByRole('searchbox').fill('orchard');
  await expect(page.getByText('Still searching older memories')).toBeVisible();
  await setSwitches(page, { storage: 'pending' });
  await captureScreenshots(page, 'search-partial');
});
