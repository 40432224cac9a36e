import type { Page } from '@playwright/test';

import { DEGREES_PER_DAY, getPolarPoint } from '@/utils/dial/geometry';

import { expect } from './preview';

/** Longer than the interval over which a release velocity is estimated. */
const REST_DURATION_MS = 350;

export function getDial(page: Page) {
  return page.getByRole('slider', { name: 'Calendar wheel' });
}

export function expectSelectedDay(page: Page, date: string) {
  return expect(getDial(page)).toHaveAttribute('aria-valuetext', new RegExp(`^${date},`));
}

/** Returns a function that gives the page coordinates of the month ring, `dayOffset` days clockwise of the pointer. */
export async function locateDial(page: Page) {
  const { x, y, width } = await getDial(page).boundingBox();
  return (dayOffset: number): [number, number] => {
    const point = getPolarPoint(width * 0.4, dayOffset * DEGREES_PER_DAY);
    return [x + width / 2 + point.x, y + width / 2 + point.y];
  };
}

/** Presses the dial and moves around its centre until `dayCount` later days have passed the pointer. */
export async function pressAndTurnDial(page: Page, dayCount: number, stepCount = 12) {
  const getPoint = await locateDial(page);
  await page.mouse.move(...getPoint(0));
  await page.mouse.down();
  for (let step = 1; step <= stepCount; step += 1) await page.mouse.move(...getPoint((-dayCount * step) / stepCount));
}

/** Turns the dial by `dayCount` days and releases it at rest. */
export async function dragDial(page: Page, dayCount: number) {
  await pressAndTurnDial(page, dayCount);
  await page.waitForTimeout(REST_DURATION_MS);
  await page.mouse.up();
}
