import type { Page } from '@playwright/test';

import { dragDial, expectSelectedDay, getDial, locateDial } from '@/test/support/dial';
import { expect, openPreview, test } from '@/test/support/preview';
import { DEGREES_PER_DAY } from '@/utils/dial/geometry';

/** The day index of 14 June. */
const TODAY_POSITION = 165;
/** A label's line is twice as high as its window: half of the shown one is visible, and a quarter of a neighbour. */
const SHOWN_LABEL_RATIO = 0.45;
const FLING_DRAG_DAY_COUNT = 80;
const MAX_FLING_DURATION_MS = 3000;

/** Returns the unbounded position that the dial is drawn at. */
async function getPosition(page: Page) {
  const transform = await page.getByTestId('dial-rotor').evaluate((rotor) => rotor.style.transform);
  return -Number(/rotate\((.+)deg\)/.exec(transform)[1]) / DEGREES_PER_DAY;
}

async function waitForRestPosition(page: Page) {
  let position = NaN;
  await expect(async () => {
    const previousPosition = position;
    position = await getPosition(page);
    expect(position - previousPosition).toBe(0);
  }).toPass({ intervals: [400] });
  return position;
}

/** Opens the Wheel and flings it on a paused clock, so the release velocity does not depend on the machine's load. */
async function openAndFlingDial(page: Page, onOpened = async () => {}) {
  await page.clock.install();
  await openPreview(page);
  await expect(page.getByTestId('dial-caption')).not.toBeEmpty();
  await onOpened();
  await page.clock.pauseAt(Date.now() + 600_000);
  const getPoint = await locateDial(page);
  await page.mouse.move(...getPoint(0));
  await page.mouse.down();
  for (let dayCount = 10; dayCount <= FLING_DRAG_DAY_COUNT; dayCount += 10) {
    await page.clock.runFor(16);
    await page.mouse.move(...getPoint(-dayCount));
  }
  await page.mouse.up();
}

test('a drag turns the dial with the finger and snaps to a day', async ({ page }) => {
  await openPreview(page);

  await dragDial(page, 30.3);

  await expectSelectedDay(page, 'July 14');
  expect(await waitForRestPosition(page)).toBeCloseTo(TODAY_POSITION + 30);
});

test('the hub shows the day under the pointer', async ({ page }) => {
  await openPreview(page);

  await dragDial(page, 41);

  await expect(getDial(page).getByText('July', { exact: true })).toBeInViewport({ ratio: SHOWN_LABEL_RATIO });
  await expect(getDial(page).getByText('25', { exact: true })).toBeInViewport({ ratio: SHOWN_LABEL_RATIO });
  await expect(getDial(page).getByText('14', { exact: true })).not.toBeInViewport();
});

test('the dial wraps across the year’s end in both directions', async ({ page }) => {
  await openPreview(page, '/', { today: '2027-12-25' });

  await dragDial(page, 12);
  await expectSelectedDay(page, 'January 6');
  await waitForRestPosition(page);
  await dragDial(page, -(366 + 20));

  await expectSelectedDay(page, 'December 17');
});

test('a fling coasts past the release and rests on a day', async ({ page }) => {
  await openAndFlingDial(page);

  await page.clock.runFor(MAX_FLING_DURATION_MS);

  const position = await getPosition(page);
  expect(position).toBeGreaterThan(TODAY_POSITION + FLING_DRAG_DAY_COUNT + 100);
  expect(position).toBeCloseTo(Math.round(position));
});

test('a touch stops a spinning dial and opens nothing', async ({ page }) => {
  await openAndFlingDial(page);
  await page.clock.runFor(300);
  const touchedPosition = await getPosition(page);

  await page.mouse.click(...(await locateDial(page))(90));
  await page.clock.runFor(MAX_FLING_DURATION_MS);

  expect(touchedPosition).toBeGreaterThan(TODAY_POSITION + FLING_DRAG_DAY_COUNT + 10);
  expect(await getPosition(page)).toBeCloseTo(Math.round(touchedPosition));
  await expect(page).not.toHaveURL(/day\//);
});

test('a fling does not coast under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAndFlingDial(page);

  await page.clock.runFor(MAX_FLING_DURATION_MS);

  expect(await getPosition(page)).toBeCloseTo(TODAY_POSITION + FLING_DRAG_DAY_COUNT);
});

test('a fling does not coast once Reduce Motion is turned on', async ({ page }) => {
  await openAndFlingDial(page, () => page.emulateMedia({ reducedMotion: 'reduce' }));

  await page.clock.runFor(MAX_FLING_DURATION_MS);

  expect(await getPosition(page)).toBeCloseTo(TODAY_POSITION + FLING_DRAG_DAY_COUNT);
});

test('Today turns back the shorter way', async ({ page }) => {
  await openPreview(page);
  await dragDial(page, 300);

  await page.getByRole('button', { name: 'Today', exact: true }).click();

  await expectSelectedDay(page, 'June 14');
  expect(await waitForRestPosition(page)).toBeCloseTo(TODAY_POSITION + 366);
});

test('a tap on the dial opens the day under it', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });

  await page.mouse.click(...(await locateDial(page))(90));

  await expect(page).toHaveURL(/day\/09-12/);
});

test('a tap on the hub opens the selected day', async ({ page }) => {
  await openPreview(page);
  await dragDial(page, -20);
  await waitForRestPosition(page);

  await getDial(page).click();

  await expect(page).toHaveURL(/day\/05-25/);
});

test('a drag changes no element of the artwork', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByTestId('dial-dots')).toHaveAttribute('d', /M/);
  await page
    .getByTestId('dial-rotor')
    .locator('svg')
    .evaluate((artwork) => {
      window.mutationCount = 0;
      const observer = new MutationObserver((records) => (window.mutationCount += records.length));
      observer.observe(artwork, { attributes: true, childList: true, characterData: true, subtree: true });
    });

  await dragDial(page, 100);

  await expectSelectedDay(page, 'September 22');
  expect(await page.evaluate(() => window.mutationCount)).toBe(0);
});

for (const journal of ['sample', 'empty'] as const) {
  test(`the Wheel with the ${journal} journal fits 360 × 640 without scrolling`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openPreview(page, '/', { journal });
    await expect(page.getByTestId('dial-caption')).not.toBeEmpty();

    const overflow = await page
      .getByTestId('wheel-content')
      .evaluate((content) => content.scrollHeight - content.clientHeight);

    expect(overflow).toBe(0);
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe moves today’s sequence to the next year', async ({ page }) => {
    await openPreview(page);
    await page.getByTestId('preview-card').getByText('10 years ago').click();
    await expect(page.getByRole('heading', { name: '2017' })).toBeInViewport();
    const session = await page.context().newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 340, y: 400 }] });
    for (let x = 310; x >= 40; x -= 30) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: 400 }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByRole('heading', { name: '2022' })).toBeInViewport();
  });
});

test('today’s sequence runs from the oldest year to an invitation', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('preview-card').getByText('10 years ago').click();

  for (const year of [2022, 2024, 2026, 2027])
    await page.getByRole('button', { name: `On to ${year}` }).click();

  await expect(page.getByRole('heading', { name: 'And this year?' })).toBeInViewport();
});
