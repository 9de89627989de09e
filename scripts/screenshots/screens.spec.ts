import { test } from '../../e2e/helpers/preview';
import { openScene, SCENES } from '../../e2e/helpers/scenes';

const MAXIMUM_HEIGHT = 8000;
/** Images and list rows that the resize reveals need a moment to load. */
const RESIZE_DELAY_MILLISECONDS = 400;

const VARIANTS = [
  ...['light', 'dark'].flatMap((colorScheme) =>
    ['en-GB', 'de-DE'].flatMap((locale) => [
      { colorScheme, locale, width: 320, height: 568, fontScale: 1 },
      { colorScheme, locale, width: 390, height: 844, fontScale: 1 },
    ]),
  ),
  { colorScheme: 'light', locale: 'de-DE', width: 320, height: 640, fontScale: 2 },
  { colorScheme: 'dark', locale: 'en-US', width: 320, height: 568, fontScale: 1 },
  { colorScheme: 'dark', locale: 'en-US', width: 430, height: 932, fontScale: 1 },
  { colorScheme: 'light', locale: 'en-US', width: 820, height: 1180, fontScale: 1 },
];

/** The height that the screen's scroll view hides, or 0 while a sheet or dialog covers it. */
function measureHiddenHeight() {
  if (document.querySelector('[role=dialog]')) return 0;
  const scrollViews = [...document.querySelectorAll('div, main')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

for (const { colorScheme, locale, width, height, fontScale } of VARIANTS) {
  const variantName = `${colorScheme}-${locale}-${width}-${fontScale * 100}`;

  test.describe(variantName, () => {
    test.use({ colorScheme, locale, viewport: { width, height } });

    for (const sceneName of Object.keys(SCENES)) {
      test(sceneName, async ({ preview, page }) => {
        await openScene(preview, sceneName, { fontScale, frame: 'off' });
        // The chart screen divides the window's height, so it keeps the phone's size.
        const hiddenHeight = sceneName.startsWith('chart')
          ? 0
          : await page.evaluate(measureHiddenHeight);
        await page.setViewportSize({
          width,
          height: Math.min(height + hiddenHeight, MAXIMUM_HEIGHT),
        });
        await page.waitForTimeout(RESIZE_DELAY_MILLISECONDS);
        await page.screenshot({ path: `build/screenshots/${variantName}/${sceneName}.png` });
      });
    }
  });
}
