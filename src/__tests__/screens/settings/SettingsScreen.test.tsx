import { screen } from '@testing-library/react-native';

import { buildGear, buildRoll, buildSettings } from '../../../../test/builders';
import type { SeedRecords } from '../../../../test/database/seedDatabase';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  pressSheetButton,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';
import type { PermissionState } from '../../../services/permissionState';
import { darkPalette } from '../../../styles/palettes';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(
  records: SeedRecords = {},
  permission: PermissionState = 'askable',
): Promise<FakeServices> {
  const services = createFakeServices();
  services.notifications.permission = permission;
  await renderApp(records, services);
  await openTab('Settings');
  return services;
}

describe('a setting', () => {
  it('stores the lead time', async () => {
    const { database } = await openSettings();

    await pressByRole('radio', '60 days');

    expect((await database.readCollection()).settings.reminderDays).toBe(60);
  });

  it('keeps its value when the save fails', async () => {
    const { database } = await openSettings();
    database.failWrites();

    await pressByRole('radio', '60 days');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('applies the language at once', async () => {
    await openSettings();

    await pressButton(/^Language/);
    await pressByRole('radio', '简体中文');

    expect(screen.getByText('备份与恢复')).toBeOnTheScreen();
  });

  it('applies the theme at once', async () => {
    await openSettings();

    await pressButton(/^Theme/);
    await pressByRole('radio', 'Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: darkPalette.onSurface });
  });
});

describe('the currency', () => {
  it('takes a typed symbol without a confirmation when there are no records', async () => {
    const { database } = await openSettings();

    await pressButton(/^Currency/);
    await enterText('Or type a symbol', ' zł ');
    await pressSheetButton('Save');

    expect((await database.readCollection()).settings.currency).toBe('zł');
  });

  it('keeps a typed symbol when discarding is declined', async () => {
    await openSettings();
    await pressButton(/^Currency/);
    await enterText('Or type a symbol', 'kr');

    await pressSheetButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Or type a symbol')).toHaveDisplayValue('kr');
  });

  it('refuses a symbol of more than five characters', async () => {
    await openSettings();

    await pressButton(/^Currency/);
    await enterText('Or type a symbol', 'dollars');
    await pressSheetButton('Save');

    expect(screen.getByText('Use at most 5 characters.')).toBeOnTheScreen();
  });

  it('relabels existing rolls after a confirmation', async () => {
    const roll = buildRoll();
    const { database } = await openSettings({ rolls: [roll] });

    await pressButton(/^Currency/);
    await pressSheetButton('€');
    expect(screen.getByText('Amounts are not converted: $80 becomes €80.')).toBeOnTheScreen();
    await pressDialogButton('Change symbol');

    expect((await database.readCollection()).rolls).toEqual([{ ...roll, currency: '€' }]);
  });
});

describe('the notification hint', () => {
  it('opens the system settings when the permission is blocked', async () => {
    const { openSystemSettings } = await openSettings({}, 'blocked');

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('reports system settings that fail to open', async () => {
    const { openSystemSettings } = await openSettings({}, 'blocked');
    openSystemSettings.mockRejectedValue(new Error('No activity handles the intent'));

    await pressButton('Open settings');

    expect(screen.getByText(/^Settings did not open/)).toBeOnTheScreen();
  });

  it('disappears once the permission is granted', async () => {
    const { notifications } = await openSettings({}, 'blocked');
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

    notifications.permission = 'granted';
    await returnToForeground();

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  it('prompts and schedules while the system still allows a prompt', async () => {
    const { notifications } = await openSettings({ rolls: [buildRoll({ expiry: '2028-01-31' })] });

    await pressButton('Allow notifications');

    expect(notifications.pendingNotifications).toHaveLength(1);
  });
});

describe('Delete all data', () => {
  const settings = buildSettings({ reminderDays: 7 });
  const records = { rolls: [buildRoll(), buildRoll()], gear: [buildGear()], settings };

  it('states the counts', async () => {
    await openSettings(records);

    await pressButton('Delete all data');

    expect(screen.getByText(/2 rolls, 1 piece of gear/)).toBeOnTheScreen();
  });

  it('offers an export, which deletes nothing', async () => {
    const { database } = await openSettings(records);

    await pressButton('Delete all data');
    await pressDialogButton('Export a backup first');

    expect(screen.getByText('Save to a folder')).toBeOnTheScreen();
    expect(await database.readCollection()).toMatchObject(records);
  });

  it('keeps the settings', async () => {
    const { database } = await openSettings(records);

    await pressButton('Delete all data');
    await pressDialogButton('Delete everything');

    expect(await database.readCollection()).toMatchObject({ rolls: [], gear: [], settings });
  });
});

describe('About', () => {
  it('shows the version, the privacy statement and the brand note', async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
    expect(screen.getByText('Nothing is collected or uploaded')).toBeOnTheScreen();
    expect(screen.getByText(/names belong to their owners/)).toBeOnTheScreen();
  });

  it('opens the full license of a font', async () => {
    await openSettings();

    await pressButton('About');
    await pressButton(/^Barlow Condensed/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
