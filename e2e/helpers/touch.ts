import type { Page } from '@playwright/test';

const FRAME_MILLISECONDS = 16;

/** Sends real touch events to the chart. Positions are fractions of the plot width. */
export async function createChartTouch(page: Page) {
  const session = await page.context().newCDPSession(page);
  const box = await page.getByTestId('chart-plot').boundingBox();

  let timestamp;

  // Evenly spaced timestamps make the gesture's velocity independent of the machine's load.
  const dispatchTouch = (type, positions) => {
    timestamp = type === 'touchStart' ? Date.now() : timestamp + FRAME_MILLISECONDS;
    return session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: timestamp / 1000,
      touchPoints: positions.map((position, id) => ({
        id,
        x: box.x + position * box.width,
        y: box.y + box.height / 2,
      })),
    });
  };

  /** Leaves the fingers on the screen. */
  async function moveFingers(startPositions, endPositions, stepCount = 12) {
    await dispatchTouch('touchStart', startPositions);
    for (let step = 1; step <= stepCount; step += 1) {
      const positions = startPositions.map(
        (start, index) => start + ((endPositions[index] - start) * step) / stepCount,
      );
      await Promise.all([
        dispatchTouch('touchMove', positions),
        page.waitForTimeout(FRAME_MILLISECONDS),
      ]);
    }
  }

  const releaseFingers = () => dispatchTouch('touchEnd', []);

  return {
    moveFingers,
    releaseFingers,
    performGesture: async (startPositions, endPositions, stepCount?) => {
      await moveFingers(startPositions, endPositions, stepCount);
      await releaseFingers();
    },
    tapPosition: (position) =>
      page.touchscreen.tap(box.x + position * box.width, box.y + box.height / 2),
  };
}
