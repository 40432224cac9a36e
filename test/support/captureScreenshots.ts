import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DURATION_MS = 450;
const GAP_PIXELS = 24;
const MAX_SCROLLED_IMAGE_COUNT = 4;

/** The default variant is last, so the page ends as it began. */
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

async function writeSheet(name: string, images: Buffer[]) {
  const join = { across: images.length, shim: GAP_PIXELS, background: '#3B332C' };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await (images.length > 1 ? sharp(images, { join }) : sharp(images[0])).toFile(
    `${OUTPUT_DIRECTORY}/${name}.png`,
  );
}

/** Runs in the page. Returns the overflowing vertical scroll view under the viewport's centre, if any. */
function findScrollView() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (
    element &&
    !(getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight + 8)
  )
    element = element.parentElement;
  return element;
}

/** Runs in the page. Returns whether `element` moved. */
function scrollDown(element: Element | null) {
  if (!element) return false;
  const previousOffset = element.scrollTop;
  element.scrollTop += element.clientHeight * 0.8;
  return element.scrollTop > previousOffset;
}

/** Writes `screenshots/<name>.png`: the current screen in light and dark at both phone sizes, side by side. */
export async function captureScreenshots(page: Page, name: string) {
  const images: Buffer[] = [];
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    images.unshift(await page.screenshot());
  }
  await writeSheet(name, images);
}

/** Writes `screenshots/<name>.png`: the current screen in the current viewport, at successive scroll offsets. */
export async function captureScrolledScreenshots(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const scrollView = await page.evaluateHandle(findScrollView);
  const images = [await page.screenshot()];
  const initialOffset = await scrollView.evaluate((element) => element?.scrollTop);

  while (images.length < MAX_SCROLLED_IMAGE_COUNT && (await scrollView.evaluate(scrollDown))) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    images.push(await page.screenshot());
  }
  await scrollView.evaluate((element, top) => element?.scrollTo({ top }), initialOffset);
  await writeSheet(name, images);
}
