import sharp from 'sharp';

import { WIDGET_NAMES } from '@/domain/widgetConfig';

import { test } from '../../e2e/helpers/preview';
import { openScene } from '../../e2e/helpers/scenes';

const README_SCENES = { today: 'dark', chart: 'dark', calendar: 'light', comparison: 'light' };

test.use({ deviceScaleFactor: 2 });

for (const [sceneName, colorScheme] of Object.entries(README_SCENES)) {
  test(`README image of ${sceneName}`, async ({ preview, page }) => {
    await page.emulateMedia({ colorScheme });
    await openScene(preview, sceneName);
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(`docs/images/${sceneName}.webp`);
  });
}

for (const language of ['en', 'de']) {
  test(`widget picker images in ${language}`, async ({ preview, page }) => {
    await preview.open({
      sample: 'single',
      hash: '#launcher',
      settings: { language },
      now: '2027-01-22T09:00:00Z',
    });
    await preview.waitForAnimations();
    for (const widgetName of WIDGET_NAMES) {
      await page.getByTestId(`widget-${widgetName}`).screenshot({
        path: `assets/widgets/${widgetName.toLowerCase()}-${language}.png`,
        omitBackground: true,
        style: '.launcher { background: none }',
      });
    }
  });
}
