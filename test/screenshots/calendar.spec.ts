import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('calendar sync, from a denial to turning it off', async ({ page }) => {
  await openPreview(page, '/settings', { premium: 'yearly', calendar: 'denied' });
  await captureScreenshots(page, 'settings-renewing');
  const toggle = page.getByRole('switch', { name: 'Calendar sync' });

  await toggle.click();
  await expect(page.getByText('Off: allow calendar access')).toBeVisible();
  await captureScreenshots(page, 'calendar-denied');

  await setSwitches(page, { calendar: 'cloudOnly' });
  await toggle.click();
  await expect(page.getByText('Your titles would go to iCloud')).toBeVisible();
  await captureScreenshots(page, 'calendar-cloud-account');

  await setSwitches(page, { calendar: 'slow' });
  await page.getByRole('button', { name: 'Use iCloud' }).click();
  await expect(page.getByText(/^Updating \d\d+ of/)).toBeVisible();
  await captureScreenshots(page, 'calendar-progress');

  await toggle.click();
  await expect(page.getByText('Turn off calendar sync')).toBeVisible();
  await captureScreenshots(page, 'calendar-turn-off');
});
