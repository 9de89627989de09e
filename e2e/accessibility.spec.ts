import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from './helpers/preview';
import { openScene, SCENES } from './helpers/scenes';

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    for (const sceneName of Object.keys(SCENES)) {
      test(`finds no serious violation in ${sceneName}`, async ({ preview, page }) => {
        await openScene(preview, sceneName);
        expect(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
