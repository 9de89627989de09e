import { expect } from '@playwright/test';

import { test } from './helpers/preview';
import { openScene } from './helpers/scenes';
import { createChartTouch } from './helpers/touch';

/** The chart opens on the days −5 to 24. */
const DAY_10_POSITION = 15.5 / 30;

test.describe('with touch input', () => {
  let touch;

  test.beforeEach(async ({ preview, page }) => {
    await openScene(preview, 'chart');
    touch = await createChartTouch(page);
  });

  test('panning stops 30 days before today', async ({ preview }) => {
    for (let count = 0; count < 2; count += 1) await touch.performGesture([0.1], [0.9]);
    await expect(preview.getText('13 Dec – 11 Jan 2027')).toBeVisible();
  });

  test('panning stops 269 days after today', async ({ preview }) => {
    for (let count = 0; count < 13; count += 1) await touch.performGesture([0.95], [0.05]);
    await expect(preview.getText('9 Sep – 8 Oct 2027')).toBeVisible();
  });

  test('the curves keep moving after a fling', async ({ page }) => {
    const curve = page.getByTestId('curve-physical');
    await touch.moveFingers([0.9], [0.3]);
    const [pathAtRelease] = await Promise.all([curve.getAttribute('d'), touch.releaseFingers()]);
    await expect(curve).not.toHaveAttribute('d', pathAtRelease);
  });

  test('pinching out stops at 14 days', async ({ preview }) => {
    await touch.performGesture([0.45, 0.55], [0.02, 0.98]);
    await expect(preview.getText('14 days')).toBeVisible();
  });

  test('pinching in stops at 300 days', async ({ preview }) => {
    for (let count = 0; count < 3; count += 1)
      await touch.performGesture([0.02, 0.98], [0.42, 0.58]);
    await expect(preview.getText('13 Dec – 8 Oct 2027')).toBeVisible();
  });

  test('a tap selects the day', async ({ preview }) => {
    await touch.tapPosition(DAY_10_POSITION);
    await expect(preview.getText('In 10 days · Average −12')).toBeVisible();
  });

  test('the view and the selection return to today when idle', async ({ preview }) => {
    await touch.tapPosition(DAY_10_POSITION);
    await touch.performGesture([0.9], [0.1]);
    await expect(preview.getText('7 Jan – 5 Feb 2027')).toBeHidden();
    await expect(preview.getText('7 Jan – 5 Feb 2027')).toBeVisible({ timeout: 20_000 });
    await expect(preview.getText('Tuesday, 12 January')).toBeVisible();
  });

  test('a resting finger prevents the return to today', async ({ preview, page }) => {
    await touch.tapPosition(DAY_10_POSITION);
    await touch.moveFingers([0.9], [0.5]);
    await page.waitForTimeout(11_000);
    await expect(preview.getText('Friday, 22 January')).toBeVisible();
  });
});

test('the moon line stays hidden after a restart', async ({ preview, page }) => {
  await preview.open();
  await preview.addProfile('Kim', '2016-08-27');
  await preview.press('Chart');
  await expect(page.getByTestId('curve-moon')).toBeVisible();
  await preview.press('Chart options');
  await preview.press('Moon line', 'switch');
  await expect(page.getByTestId('curve-moon')).toHaveCount(0);

  await page.reload();
  await preview.press('Chart');
  await expect(page.getByTestId(/^curve-/)).toHaveCount(3);
});
