import { expect, openPreview, setPageVisibility, setSwitches, test } from '@/test/support/preview';

test('the keyboard reaches nothing behind the lock', async ({ page }) => {
  await openPreview(page, '/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('button', { name: 'Auto-lock' }).waitFor();
  await setSwitches(page, { authentication: 'cancel' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();

  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});
