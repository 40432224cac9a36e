import { expect, openPreview, test } from '@/test/support/preview';

test("plays a memory's preview to its end", async ({ page }) => {
  await openPreview(page, '/memory/sample-dancing');

  await page.getByRole('button', { name: 'Play a preview of Slow Harbour' }).click();

  await expect(page.getByRole('button', { name: 'Stop the preview of Slow Harbour' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play a preview of Slow Harbour' })).toBeVisible();
  await expect(page.getByText('The preview didn’t play')).toBeHidden();
});
