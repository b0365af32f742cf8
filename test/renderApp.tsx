import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import type { TabParams } from '../src/navigation/types';
import { seedDatabase, type SeedRecords } from './database/seedDatabase';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

const TRANSITION_DURATION_MS = 600;

type Name = string | RegExp;

/** Completes pending promises, transitions and animations. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

/** Renders the whole app, with the real store and real SQLite, on the Film tab. */
export async function renderApp(
  records: SeedRecords = {},
  services = createFakeServices(),
): Promise<FakeServices> {
  await seedDatabase(services.database.connection, records);
  await launchApp(services);
  return services;
}

/** Renders the app on the database of `services` as it is. */
export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await flushUpdates();
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function returnToForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
  await flushUpdates();
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressByRole(
  role: 'button' | 'radio' | 'menuitem' | 'checkbox',
  name: Name,
): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressByRole('button', name);
}

export function pressDialogButton(name: Name): Promise<void> {
  return pressElement(within(screen.getByTestId('dialog')).getByRole('button', { name }));
}

export function pressSheetButton(name: Name): Promise<void> {
  return pressElement(within(screen.getByTestId('sheet')).getByRole('button', { name }));
}

export function openTab(tab: keyof TabParams): Promise<void> {
  return pressElement(screen.getByTestId(`tab-${tab}`));
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
