import {
  buildFrames,
  buildGear,
  buildRoll,
  buildRollInCamera,
  buildSettings,
  NOW,
} from '../../../../test/builders';
import { buildBackup } from '../../../../test/builders/backupFiles';
import { planBackupImport } from '../../../domain/backup/planBackupImport';
import { previewImport } from '../../../domain/backup/previewImport';
import type { Collection } from '../../../domain/collection';
import { MAX_ROLL_COUNT } from '../../../domain/limits';

const LATER_EDIT = { note: 'Edited', updatedAt: NOW.toISOString() };

function buildCollection(overrides: Partial<Collection> = {}): Collection {
  const settings = buildSettings();
  return { rolls: [], gear: [], customStocks: [], frameCounts: {}, settings, ...overrides };
}

describe('a merge', () => {
  it('takes the record with the later updatedAt', () => {
    const [first, second] = [buildRoll(), buildRoll()];
    const collection = buildCollection({ rolls: [first, { ...second, ...LATER_EDIT }] });
    const backup = buildBackup({ rolls: [{ ...first, ...LATER_EDIT }, second] });

    const { savedRolls } = planBackupImport(collection, backup, 'merge');

    expect(savedRolls).toEqual([{ ...first, ...LATER_EDIT }]);
  });

  it('takes frames only with their roll', () => {
    const [first, second] = [buildRoll({ stage: 'finished' }), buildRoll({ stage: 'finished' })];
    const backup = buildBackup({
      rolls: [{ ...first, ...LATER_EDIT }, second],
      frames: [...buildFrames(first, 2), ...buildFrames(second, 3)],
    });

    const { frameLogs } = planBackupImport(
      buildCollection({ rolls: [first, second] }),
      backup,
      'merge',
    );

    expect(frameLogs).toEqual([{ rollId: first.id, frames: buildFrames(first, 2) }]);
  });

  it('keeps the local settings', () => {
    const backup = buildBackup({ settings: buildSettings({ language: 'zh' }) });

    const changes = planBackupImport(buildCollection({ gear: [buildGear()] }), backup, 'merge');

    expect(changes.settings).toBeUndefined();
  });

  it('is a replace when there are no local records', () => {
    const settings = buildSettings({ currency: '€' });

    const changes = planBackupImport(buildCollection(), buildBackup({ settings }), 'merge');

    expect(changes.settings).toEqual(settings);
  });

  it('is refused in another currency', () => {
    const backup = buildBackup({ settings: buildSettings({ currency: '€' }) });

    const { violation } = previewImport(buildCollection({ gear: [buildGear()] }), backup, 'merge');

    expect(violation).toEqual({
      code: 'currencyMismatch',
      backupCurrency: '€',
      localCurrency: '$',
    });
  });

  it('is refused when it would sell a camera that holds a roll', () => {
    const camera = buildGear();
    const collection = buildCollection({ gear: [camera], rolls: [buildRollInCamera(camera)] });
    const soldCamera = buildGear({ ...camera, status: 'sold', updatedAt: NOW.toISOString() });

    const { violation } = previewImport(collection, buildBackup({ gear: [soldCamera] }), 'merge');

    expect(violation).toEqual({
      code: 'cameraConflict',
      stockName: 'Kodak Portra 400',
      cameraName: 'Nikon FM2',
    });
  });

  it('is refused when it would exceed the roll limit', () => {
    const rolls = Array.from({ length: MAX_ROLL_COUNT }, () => buildRoll());
    const backup = buildBackup({ rolls: [buildRoll()] });

    const { violation } = previewImport(buildCollection({ rolls }), backup, 'merge');

    expect(violation).toEqual({ code: 'tooManyRolls' });
  });
});

describe('previewImport', () => {
  const [equalRoll, olderRoll, newerRoll] = [buildRoll(), buildRoll(), buildRoll()];
  const collection = buildCollection({
    rolls: [equalRoll, olderRoll, { ...newerRoll, ...LATER_EDIT }, buildRoll()],
  });
  const backup = buildBackup({
    rolls: [equalRoll, { ...olderRoll, ...LATER_EDIT }, newerRoll, buildRoll()],
  });

  it.each([
    ['merge', { added: 1, changed: 1, removed: 0 }],
    ['replace', { added: 1, changed: 2, removed: 1 }],
  ] as const)('counts the effect of a %s', (mode, expectedCounts) => {
    expect(previewImport(collection, backup, mode).counts?.rolls).toEqual(expectedCounts);
  });

  it('does not count a scheduled reminder as a change', () => {
    const rolls = [buildRoll({ expiry: '2028-02-29', notifId: 'expiry-2028-02' })];

    const { counts } = previewImport(buildCollection({ rolls }), buildBackup({ rolls }), 'replace');

    expect(counts?.rolls.changed).toBe(0);
  });
});
