import type { ImageSize } from '../src/domain/split/imageSize';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { openAddRollForm } from './filmSteps';
import { pressButton, renderApp } from './renderApp';
import { renderTool } from './renderTool';

/** Opens the splitter and picks an image of `size`. */
export async function openSplitter(
  size: ImageSize,
  services = createFakeServices(),
): Promise<FakeServices> {
  services.images.sizeToPick = size;
  await renderTool('Long-image split', services);
  await pressButton('Choose image');
  return services;
}

/** Opens the expiry scan from the form of a new roll. */
export async function openExpiryScan(services = createFakeServices()): Promise<FakeServices> {
  await renderApp({}, services);
  await openAddRollForm();
  await pressButton('Scan expiry date');
  return services;
}
