import type { Page } from '@playwright/test';

import { DEGREES_PER_DAY, getPolarPoint } from '@/utils/dial/geometry';

import { expect } from './preview';

const DRAG_STEP_COUNT = 12;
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

/** Drags around the centre until `dayCount` later days have passed the pointer, and releases the dial at rest. */
export async function dragDial(page: Page, dayCount: number) {
  const getPoint = await locateDial(page);
  await page.mouse.move(...getPoint(0));
  await page.mouse.down();
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await page.mouse.move(...getPoint((-dayCount * step) / DRAG_STEP_COUNT));
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await page.mouse.up();
}
