import { expect } from '@playwright/test';

import { test } from './helpers/preview';
import { openScene, SCENES } from './helpers/scenes';

/** Runs in the page. Lists the words that break across lines or leave the window. */
function findBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isScreenReaderOnly = node.parentElement.offsetWidth <= 1;
    if (isScreenReaderOnly || !node.parentElement.checkVisibility({ opacityProperty: true }))
      continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const isTruncatable = getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
      if (lineCount > 1 || (!isTruncatable && (left < 0 || right > 320))) brokenWords.push(word);
    }
  }
  return brokenWords;
}

test.describe('in German at 320 px and 200 % text size', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  for (const sceneName of Object.keys(SCENES)) {
    test(`no word breaks or overflows in ${sceneName}`, async ({ preview, page }) => {
      await openScene(preview, sceneName, { fontScale: 2 });
      expect(await page.evaluate(findBrokenWords)).toEqual([]);
    });
  }
});
