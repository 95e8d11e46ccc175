import type { Locator } from '@playwright/test';

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} has no bounding box, because it is not visible`);
  return box;
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}
