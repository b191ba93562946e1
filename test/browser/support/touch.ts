// Real touch input, through the browser's own input pipeline. Points are in page pixels.
import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

export type Finger = [from: Point, to?: Point];

const between = (from: Point, to: Point, part: number) => ({
  x: from.x + (to.x - from.x) * part,
  y: from.y + (to.y - from.y) * part,
});

/** Moves fingers together, each from one point to another. */
export async function touch(
  page: Page,
  fingers: Finger[],
  { steps = 10, holdMs = 0, restMs = 0, beforeLift = async () => {} } = {},
) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  const at = (part: number) => fingers.map(([from, to = from]) => between(from, to, part));

  await send('touchStart', at(0));
  await page.waitForTimeout(holdMs);
  if (fingers.some(([, to]) => to)) for (let step = 1; step <= steps; step++) await send('touchMove', at(step / steps));
  await page.waitForTimeout(restMs);
  await beforeLift();
  await send('touchEnd', []);
  await session.detach();
}

export const tap = (page: Page, { x, y }: Point) => page.touchscreen.tap(x, y);

export const longPress = (page: Page, point: Point) => touch(page, [[point]], { holdMs: 900 });

/** Rests before lifting, so that it leaves no momentum. */
export const drag = (page: Page, from: Point, to: Point) => touch(page, [[from, to]], { restMs: 400 });

export const fling = (page: Page, from: Point, to: Point) => touch(page, [[from, to]]);

/** Two fingers either side of a point, from one gap to another. */
export function pinch(page: Page, { x, y }: Point, fromGap: number, toGap: number) {
  const finger = (side: number) => [fromGap, toGap].map((gap) => ({ x: x + (side * gap) / 2, y })) as Finger;
  return touch(page, [finger(-1), finger(1)], { restMs: 200 });
}

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
