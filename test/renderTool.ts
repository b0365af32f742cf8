import type { SeedRecords } from './database/seedDatabase';
import type { FakeServices } from './fakes/createFakeServices';
import { flushUpdates, openTab, pressButton, renderApp } from './renderApp';

/** Renders the app, presses `buttonName` on the Tools tab, and completes the first capture. */
export async function renderTool(
  buttonName: string,
  services: FakeServices,
  records: SeedRecords = {},
): Promise<void> {
  await renderApp(records, services);
  await openTab('Tools');
  await pressButton(buttonName);
  await flushUpdates();
}
