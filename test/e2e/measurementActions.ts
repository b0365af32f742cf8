import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function openTool(
  app: AppDriver,
  buttonName: string | RegExp,
  query = '',
): Promise<void> {
  await app.openApp(query);
  await app.openTab('Tools');
  await app.pressButton(buttonName);
}

/** Returns the page position of the point at fractions `x` and `y` of `element`. */
async function getPagePoint(element: Locator, x: number, y: number): Promise<[number, number]> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} has no bounding box`);
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function tapImage(image: Locator, x: number, y: number): Promise<void> {
  await image.page().mouse.click(...(await getPagePoint(image, x, y)));
}

export async function dragHandle(handle: Locator, deltaY: number): Promise<void> {
  const { mouse } = handle.page();
  const [x, y] = await getPagePoint(handle, 0.5, 0.5);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + deltaY, { steps: 10 });
  await mouse.up();
}
