import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from './fakes/createFakeServices';
import { enterText, flushUpdates, pressButton, pressElement } from './renderApp';

export function pressText(text: string): Promise<void> {
  return pressElement(screen.getByText(text));
}

export async function longPressText(text: string): Promise<void> {
  fireEvent(screen.getByText(text), 'longPress');
  await flushUpdates();
}

export async function searchFilmCatalog(query: string): Promise<void> {
  await pressButton('Add film');
  await enterText('Brand or name', query);
}

export async function openAddRollForm(stockName = 'Kodak Portra 400'): Promise<void> {
  await searchFilmCatalog(stockName);
  await pressText(stockName);
}

export async function readRolls(services: FakeServices) {
  return (await services.database.readCollection()).rolls;
}
