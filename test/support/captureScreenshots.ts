import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DURATION_MS = 450;
const GAP_PIXELS = 24;

/** The default variant is last, so the page ends as it began. */
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Writes `screenshots/<name>.png`: the current screen in light and dark at both phone sizes, side by side. */
export async function captureScreenshots(page: Page, name: string) {
  const images: Buffer[] = [];
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    images.unshift(await page.screenshot());
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, { join: { across: images.length, shim: GAP_PIXELS, background: '#3B332C' } }).toFile(
    `${OUTPUT_DIRECTORY}/${name}.png`,
  );
}
