import { expect } from '@playwright/test';

import { test } from './helpers/preview';

test('the pie draws without a console error if frame timestamps lag', async ({ preview, page }) => {
  // After a long render, a frame's timestamp is earlier than the clock that started the animation.
  await page.addInitScript((lagMilliseconds) => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = (callback) =>
      requestFrame((timestamp) => callback(timestamp - lagMilliseconds));
  }, 500);
  await preview.open({ sample: 'family' });
  await preview.waitForAnimations();
  await expect(preview.getControl('img', /^Pie chart/)).toBeVisible();
});
