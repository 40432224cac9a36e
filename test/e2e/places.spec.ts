import { openEditor } from '@/test/support/editorSteps';
import { expect, openPreview, test } from '@/test/support/preview';

test('a favourite city gets a pin that leads to its memory', async ({ page }) => {
  await openPreview(page, '/map', { journal: 'empty', location: 'denied' });
  await openEditor(page);
  await page.getByLabel('Title').fill('Pierogi at midnight');
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText(/isn’t allowed to see your location/)).toBeVisible();
  await page.getByRole('searchbox').fill('krakow');
  await page.getByRole('button', { name: 'Kraków' }).click();
  await page.getByRole('switch', { name: 'Favourite place' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Kraków, 1 memory' }).click();
  await page.getByRole('button', { name: /Pierogi at midnight/ }).click();

  await expect(page.getByRole('img', { name: 'Map of Kraków, Poland' })).toBeVisible();
});

test('dragging the map sets the pin of a typed place', async ({ page }) => {
  await openPreview(page, '/map', { journal: 'empty' });
  await openEditor(page);
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('searchbox').fill('Our cabin');
  await page.getByRole('button', { name: 'Add “Our cabin”' }).click();
  await expect(page.getByText(/^New York City/)).toBeVisible();

  await page.getByTestId('pin-map').hover();
  const { x, y, width, height } = await page.getByTestId('pin-map').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 80, y + height / 2 + 80, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText(/^New York City/)).toBeHidden();
  await page.getByRole('button', { name: 'Use this place' }).click();

  await expect(page.getByRole('button', { name: 'Our cabin', exact: true })).not.toContainText(
    'New York City',
  );
});

test('pressing a cluster during another movement brings its places into view', async ({ page }) => {
  await openPreview(page, '/map');
  const cluster = page.getByRole('button', { name: /and 2 more places/ });
  await cluster.waitFor();

  // A real click would wait for the movement to end.
  await page.getByRole('button', { name: 'Zoom out' }).dispatchEvent('click');
  await cluster.dispatchEvent('click');

  await expect(page.getByRole('button', { name: /^St Ives,/ })).toBeInViewport();
  await page.getByRole('button', { name: /^Keswick,/ }).click();
  await expect(page.getByRole('button', { name: /^Keswick,/ })).toBeInViewport({ ratio: 1 });
});
