import { expect } from '@playwright/test';

import { test } from './helpers/preview';
import { openScene } from './helpers/scenes';

test.describe('in America/New_York', () => {
  test.use({ timezoneId: 'America/New_York', locale: 'en-US' });

  test('a profile keeps its birth date after a restart', async ({ preview, page }) => {
    await preview.open();
    await preview.addProfile('Kim', '1990-06-15');
    await page.reload();
    await preview.openProfileList();
    await expect(preview.getText('June 15, 1990')).toBeVisible();
  });
});

test('typing eight digits fills the three date fields', async ({ preview, page }) => {
  await openScene(preview, 'editor-empty');
  await preview.press('Day', 'textbox');
  await page.keyboard.type('09031943', { delay: 50 });
  await expect(preview.getText('9 March 1943')).toBeVisible();
});

test('a deleted profile leaves the list', async ({ preview, page }) => {
  await openScene(preview, 'editor-delete');
  await preview.pressInDialog('Delete');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(4);
});

test('the list of 1,000 profiles is virtualized', async ({ preview, page }) => {
  await preview.open({ sample: 'thousand' });
  await preview.openProfileList();
  await preview.waitForAnimations();
  expect(await page.getByRole('button', { name: /^Edit / }).count()).toBeLessThan(60);
});

for (const sceneName of ['read-error', 'render-error']) {
  test(`Retry recovers from a ${sceneName}`, async ({ preview }) => {
    await openScene(preview, sceneName);
    await preview.press('Retry');
    await expect(preview.getText('Alex')).toBeVisible();
  });
}
