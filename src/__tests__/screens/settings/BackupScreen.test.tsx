import { screen } from '@testing-library/react-native';

import { buildRoll, buildSettings } from '../../../../test/builders';
import { buildBackupText } from '../../../../test/builders/backupFiles';
import type { FakeServices } from '../../../../test/fakes/createFakeServices';
import {
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  pressSheetButton,
  renderApp,
} from '../../../../test/renderApp';
import { MAX_BACKUP_BYTES } from '../../../domain/limits';

const localRoll = buildRoll();
const backupRolls = [buildRoll(), buildRoll()];

async function openBackupScreen(): Promise<FakeServices> {
  const services = await renderApp({ rolls: [localRoll] });
  await openTab('Settings');
  await pressButton(/^Backup and restore/);
  return services;
}

async function pickFile(text = buildBackupText({ rolls: backupRolls })): Promise<FakeServices> {
  const services = await openBackupScreen();
  services.files.setFileToPick('backup.json', text);
  await pressButton(/^Import a backup/);
  return services;
}

describe('exporting', () => {
  it('shows the last export date in Settings', async () => {
    await openBackupScreen();

    await pressButton(/^Save to a folder/);
    await pressButton('Back');

    expect(screen.getByText('Last export: 9 Jan 2027')).toBeOnTheScreen();
  });

  it('records no export when the directory picker is cancelled', async () => {
    const { files } = await openBackupScreen();
    files.cancelsDirectoryPicker = true;

    await pressButton(/^Save to a folder/);

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { files } = await openBackupScreen();
    jest.spyOn(files, 'shareTextFile').mockRejectedValue(new Error('Disk full'));

    await pressButton(/^Share a backup/);

    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows the effect of Merge and of Replace', async () => {
    await pickFile();

    expect(screen.getByLabelText('Rolls: 2 added, 0 changed, 0 removed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rolls: 2 added, 0 changed, 1 removed')).toBeOnTheScreen();
  });

  it('merges by default', async () => {
    const { database } = await pickFile();

    await pressSheetButton('Merge');

    expect((await database.readCollection()).rolls).toEqual([localRoll, ...backupRolls]);
  });

  it.each([
    ['Replace', backupRolls],
    ['Cancel', [localRoll]],
  ])('asks before it replaces, and follows the answer %s', async (answer, expectedRolls) => {
    const { database } = await pickFile();

    await pressByRole('radio', /^Replace/);
    await pressSheetButton('Replace');
    await pressDialogButton(answer);

    expect((await database.readCollection()).rolls).toEqual(expectedRolls);
  });

  it('names both currencies when it cannot merge', async () => {
    await pickFile(buildBackupText({ settings: buildSettings({ currency: '€' }) }));

    expect(screen.getByText(/prices are in €, and yours are in \$/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Merge/ })).toBeDisabled();
  });

  it('names the record and the field of an invalid file', async () => {
    await pickFile(buildBackupText({ rolls: backupRolls }).replace('"in_stock"', '"lost"'));

    expect(screen.getByText(/^Roll 1 .* invalid “stage”/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const { files } = await openBackupScreen();
    const readBytes = jest.fn();
    files.fileToPick = { name: 'video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes };

    await pressButton(/^Import a backup/);

    expect(screen.getByText(/at most 100 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('can be retried after a failed write', async () => {
    const { database } = await pickFile();
    database.failWrites();
    await pressSheetButton('Merge');
    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();

    database.clearFailures();
    await pressSheetButton('Merge');

    expect(screen.getByText('Backup merged')).toBeOnTheScreen();
  });
});
