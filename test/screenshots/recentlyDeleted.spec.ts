import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('Recently Deleted and Erase', async ({ page }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  for (const [memoryId, today] of [
    ['sample-stabilisers', '2027-05-17'],
    ['sample-ferry', '2027-06-14'],
  ]) {
    await openPreview(page, `/memory/${memoryId}`, { today });
    await clickButton(/^Delete/);
    await page.getByRole('dialog').getByRole('button', { name: 'Delete memory' }).click();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently Deleted' }).waitFor();
  await setSwitches(page, { storage: 'failing' });
  await clickButton('Recently Deleted');
  await expect(page.getByText('The list didn’t open')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-error');

  await setSwitches(page, { storage: 'available' });
  await clickButton('Try again');
  await expect(page.getByText('30 days left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureScreenshots(page, 'recently-deleted');

  await clickButton('Delete all');
  await captureScreenshots(page, 'recently-deleted-confirmation');
  await clickButton('Delete for good');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-empty');

  await clickButton('Back');
  await clickButton('Erase everything on this phone');
  await expect(page.getByText(/will be erased/)).toBeVisible();
  await captureScreenshots(page, 'erase-confirmation');
  await clickButton('Erase everything');
  await expect(page.getByText('Your journal was erased from this phone')).toBeVisible();
  await captureScreenshots(page, 'erase-done');
});
