import { expect, openPreview, test } from '@/test/support/preview';

test('buying Premium from the calendar toggle turns calendar sync on, and both survive a reload', async ({
  page,
}) => {
  await openPreview(page, '/settings');
  const toggle = page.getByRole('switch', { name: 'Calendar sync' });

  await toggle.click();
  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await page.getByRole('button', { name: 'Continue with Lifetime' }).click();
  await expect(toggle).toBeChecked();

  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Premium · Lifetime' })).toBeVisible();
  await expect(toggle).toBeChecked();
});
