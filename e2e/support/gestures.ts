import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;
const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
const OVERSHOOT_PX = 12;

interface Offset {
  x?: number;
  y?: number;
}

/** Scrolls `locator` into view and returns its centre once it has stopped moving. */
async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the centre of `locator`, holds for `holdMs`, moves by `offset` and releases. */
export async function dragBy(locator: Locator, offset: Offset, holdMs = 0): Promise<void> {
  const page = locator.page();
  const start = await getCenter(locator);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    await page.mouse.move(
      start.x + (offset.x ?? 0) * progress,
      start.y + (offset.y ?? 0) * progress,
    );
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await page.mouse.up();
}

/** Long-presses the list row `source` and drags it just past the centre of the row `target`. */
export async function dragTo(source: Locator, target: Locator): Promise<void> {
  const end = await getCenter(target);
  const start = await getCenter(source);
  const distancePx = end.y - start.y;
  await dragBy(
    source,
    { y: distancePx + Math.sign(distancePx) * OVERSHOOT_PX },
    LONG_PRESS_DURATION_MS,
  );
}

export async function swipeLeft(locator: Locator, distancePx = 140): Promise<void> {
  await dragBy(locator, { x: -distancePx });
}

/** `position` is in pixels from the top left corner, and defaults to the centre. */
export async function longPress(locator: Locator, position?: { x: number; y: number }) {
  await locator.click({ delay: LONG_PRESS_DURATION_MS, position });
}
