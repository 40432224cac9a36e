import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setPageVisibility, setSwitches, test } from '@/test/support/preview';

test('App lock', async ({ page }) => {
  await openPreview(page, '/settings', { authentication: 'unavailable' });
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  const unlockButton = page.getByRole('button', { name: 'Unlock' });
  await lockSwitch.click();
  await expect(page.getByText('Set a passcode first')).toBeVisible();
  await captureScreenshots(page, 'app-lock-no-passcode');
  await page.getByRole('button', { name: 'Done' }).click();

  await setSwitches(page, { authentication: 'succeed' });
  await lockSwitch.click();
  await page.getByRole('button', { name: 'Auto-lock' }).click();
  await captureScreenshots(page, 'app-lock-timeout');
  await page.getByRole('radio', { name: 'Immediately' }).click();

  await setSwitches(page, { authentication: 'cancel' });
  await setPageVisibility(page, 'hidden');
  await captureScreenshots(page, 'app-lock-cover');
  await setPageVisibility(page, 'visible');
  await expect(unlockButton).toBeEnabled();
  await captureScreenshots(page, 'app-lock-locked');

  await setSwitches(page, { authentication: 'fail' });
  await unlockButton.click();
  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  await captureScreenshots(page, 'app-lock-failed');

  await setSwitches(page, { authentication: 'unavailable' });
  await unlockButton.click();
  await expect(page.getByText(/^Paused until/)).toBeVisible();
  await captureScreenshots(page, 'app-lock-paused');
});
