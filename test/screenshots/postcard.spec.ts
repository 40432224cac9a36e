import sharp from 'sharp';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, test } from '@/test/support/preview';

for (const [name, memoryId] of [
  ['photo', 'sample-ferry'],
  ['letter', 'sample-stabilisers'],
]) {
  test(`Postcard with a ${name}`, async ({ page }) => {
    await openPreview(page, `/memory/${memoryId}`);
    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await captureScreenshots(page, `postcard-${name}`);

    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share postcard' }).click();
    const imagePath = `screenshots/postcard-${name}-shared.jpg`;
    await (await downloadEvent).saveAs(imagePath);
    expect(await sharp(imagePath).metadata()).toMatchObject({ format: 'jpeg', width: 1050 });

    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await page.getByRole('radio', { name: 'Text' }).click();
    await captureScreenshots(page, `postcard-${name}-as-text`);
  });
}
