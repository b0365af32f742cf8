import { findFilmStock } from '../../catalog/filmCatalog';
import { indexById } from '../../utils/collections';
import { getMonthEnd, getMonthOfDate } from '../../utils/dates';
import { findGearViolation, isOwnedCamera, type Gear } from '../gear/gear';
import { findStageViolation } from '../rolls/stageFields';
import { RECORD_LISTS, type Backup, type BackupList, type BackupRoll } from './backup';
import { BackupError, type FieldViolation } from './BackupError';

type GearById = ReadonlyMap<string, Gear>;

function assertEachRecord<Item>(
  list: BackupList,
  records: readonly Item[],
  findViolation: (record: Item) => FieldViolation | null,
): void {
  records.forEach((record, index) => {
    const violation = findViolation(record);
    if (violation) throw new BackupError({ ...violation, list, index });
  });
}

function assertUniqueIds(list: BackupList, records: readonly { id: string }[]): void {
  const seenIds = new Set<string>();
  assertEachRecord(list, records, ({ id }) => {
    if (seenIds.has(id)) return { code: 'duplicateId', field: 'id' };
    seenIds.add(id);
    return null;
  });
}

function isMissingGear(gearId: string | null, gearById: GearById): boolean {
  return gearId !== null && !gearById.has(gearId);
}

/** Returns the gear that holds `roll` when that gear is not an owned camera. */
export function findUnavailableCamera(roll: BackupRoll, gearById: GearById): Gear | null {
  if (roll.stage !== 'loaded' || roll.cameraId === null) return null;
  const camera = gearById.get(roll.cameraId);
  return camera && !isOwnedCamera(camera) ? camera : null;
}

function assertRollReferences({ rolls, customStocks }: Backup, gearById: GearById): void {
  const customStocksById = indexById(customStocks);
  assertEachRecord('rolls', rolls, ({ stockSource, stockId, cameraId, lensId }) => {
    if (stockSource === 'catalog' && !findFilmStock(stockId)) {
      return { code: 'unknownStock', field: 'stockId' };
    }
    if (stockSource === 'custom' && !customStocksById.has(stockId)) {
      return { code: 'missingReference', field: 'stockId' };
    }
    if (isMissingGear(cameraId, gearById)) return { code: 'missingReference', field: 'cameraId' };
    return isMissingGear(lensId, gearById) ? { code: 'missingReference', field: 'lensId' } : null;
  });
}

function assertRollRules({ rolls, settings }: Backup, gearById: GearById): void {
  const distinctExpiries = [...new Set(rolls.map((roll) => roll.expiry))];
  const validExpiries = new Set(
    distinctExpiries.filter((date) => date === null || date === getMonthEnd(getMonthOfDate(date))),
  );
  assertEachRecord('rolls', rolls, (roll) => {
    if (!validExpiries.has(roll.expiry)) return { code: 'invalidField', field: 'expiry' };
    if (roll.currency !== settings.currency) return { code: 'ruleViolation', field: 'currency' };
    if (findUnavailableCamera(roll, gearById)) return { code: 'ruleViolation', field: 'cameraId' };
    const field = findStageViolation(roll);
    return field && { code: 'ruleViolation', field };
  });
}

function assertFrames({ rolls, frames }: Backup, gearById: GearById): void {
  const rollsById = indexById(rolls);
  const keys = new Set(frames.map(({ rollId, frameNumber }) => `${frameNumber} ${rollId}`));
  const seenKeys = new Set<string>();

  assertEachRecord('frames', frames, ({ rollId, frameNumber, lensId }) => {
    const roll = rollsById.get(rollId);
    if (!roll) return { code: 'missingReference', field: 'rollId' };
    if (isMissingGear(lensId, gearById)) return { code: 'missingReference', field: 'lensId' };

    const key = `${frameNumber} ${rollId}`;
    if (seenKeys.has(key)) return { code: 'duplicateId', field: 'frameNumber' };
    seenKeys.add(key);

    const followsGap = frameNumber > 1 && !keys.has(`${frameNumber - 1} ${rollId}`);
    // An in-stock roll has null `exposures`, and therefore no frames.
    const exceedsRoll = frameNumber > (roll.exposures ?? 0);
    return followsGap || exceedsRoll ? { code: 'ruleViolation', field: 'frameNumber' } : null;
  });
}

/** Checks ids, references and the rules between fields. Throws a `BackupError` for the first. */
export function assertConsistency(backup: Backup): void {
  for (const list of RECORD_LISTS) assertUniqueIds(list, backup[list]);
  assertEachRecord('customStocks', backup.customStocks, ({ id }) =>
    findFilmStock(id) ? { code: 'duplicateId', field: 'id' } : null,
  );
  assertEachRecord('gear', backup.gear, (gear) => {
    const field = findGearViolation(gear);
    return field && { code: 'ruleViolation', field };
  });

  const gearById = indexById(backup.gear);
  assertRollReferences(backup, gearById);
  assertRollRules(backup, gearById);
  assertFrames(backup, gearById);
}
