import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, test } from '@/test/support/preview';

test('the Wheel with the sample journal', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByTestId('preview-card')).toContainText('ago');
  await captureScreenshots(page, 'wheel');

  await page.getByTestId('preview-card').click();
  await expect(page.getByTestId('today-screen')).toBeVisible();
  await captureScreenshots(page, 'today-1');
  for (let index = 2; index < 7; index++) {
    const next = page.getByRole('button', { name: /^On to/ });
    if (!(await next.count())) break;
    await next.click();
    await page.waitForTimeout(900);
    await captureScreenshots(page, `today-${index}`);
  }
});

for (const journal of ['empty', 'large'] as const) {
  test(`the Wheel with the ${journal} journal`, async ({ page }) => {
    await openPreview(page, '/', { journal });
    await expect(page.getByTestId('dial-caption')).not.toBeEmpty();
    await captureScreenshots(page, `wheel-${journal}`);
  });
}
