import { createBackupFile } from '../../src/store/backupThunks';
import { selectStockSummary } from '../../src/store/filmSelectors';
import { selectTotals } from '../../src/store/statsSelectors';
import type { AppStore, RootState } from '../../src/store/types';
import { compareAscending } from '../../src/utils/collections';
import { parseBackupText } from '../builders/backupFiles';
import type { FakeStoreServices } from '../createTestStore';
import { findById, listFrames, type Model, type ModelRecords, type ModelRoll } from './Model';
import { canHoldRoll, isKnownStock } from './modelRules';

const STEP_COUNT_BY_STAGE = { in_stock: 0, loaded: 1, finished: 2, developed: 3 };

function sumCents(amounts: (number | null)[]): number {
  return amounts.reduce<number>((sum, amount) => sum + (amount ?? 0), 0);
}

/** An export has the store's records and the database's frames, and must pass the import checks. */
async function assertExportEqualsModel(store: AppStore, records: ModelRecords): Promise<void> {
  const { text } = await store.dispatch(createBackupFile());
  const { exportedAt, ...exportedRecords } = parseBackupText(text);
  expect(exportedRecords).toEqual({
    ...records,
    rolls: records.rolls.map(({ frames, ...roll }) => roll),
    frames: records.rolls
      .flatMap(listFrames)
      .sort((left, right) => compareAscending(left.rollId, right.rollId)),
  });
}

function isValidRoll(roll: ModelRoll, records: ModelRecords, now: Date): boolean {
  const stepCount = STEP_COUNT_BY_STAGE[roll.stage];
  const stepInstants = [roll.loadedAt, roll.finishedAt, roll.developedAt];
  const timeline = [...stepInstants.slice(0, stepCount), now.toISOString()];
  return (
    stepInstants.every((instant, index) =>
      index < stepCount ? instant !== null : instant === null,
    ) &&
    timeline.join() === [...timeline].sort().join() &&
    (roll.stage !== 'loaded' || canHoldRoll(findById(records.gear, roll.cameraId))) &&
    roll.frames.length <= (roll.exposures ?? 0) &&
    isKnownStock(records, roll.stockId)
  );
}

function assertTotals(state: RootState, { rolls, gear }: ModelRecords): void {
  const inStockRolls = rolls.filter(({ stage }) => stage === 'in_stock');
  const valueCents = sumCents(inStockRolls.map((roll) => roll.unitPriceCents));
  const soldGear = gear.filter(({ status }) => status === 'sold');
  const ratedGear = soldGear.filter((item) => item.purchasePriceCents !== null);
  const ratedCostCents = sumCents(ratedGear.map((item) => item.purchasePriceCents));
  const ratedSaleCents = sumCents(ratedGear.map((item) => item.salePriceCents));

  expect(selectTotals(state)).toMatchObject({
    spentCents: sumCents([
      ...rolls.flatMap((roll) => [roll.unitPriceCents, roll.devCostCents]),
      ...gear.map((item) => item.purchasePriceCents),
    ]),
    recoveredCents: sumCents(soldGear.map((item) => item.salePriceCents)),
    inStockValueCents: valueCents,
    recoveryPercent:
      ratedCostCents === 0 ? null : Math.round((100 * ratedSaleCents) / ratedCostCents),
  });
  expect(selectStockSummary(state)).toEqual({
    rollCount: inStockRolls.filter(({ format }) => format !== 'sheet').length,
    sheetCount: inStockRolls.filter(({ format }) => format === 'sheet').length,
    valueCents,
  });
}

export async function assertInvariants(
  store: AppStore,
  { database, clock }: FakeStoreServices,
  { records, preferences }: Model,
): Promise<void> {
  const state = store.getState();
  expect(database.sqlite.inTransaction).toBe(false);
  expect(state.collection).toEqual(await database.readCollection());
  expect(state.preferences).toMatchObject(preferences);
  await assertExportEqualsModel(store, records);
  expect(records.rolls.filter((roll) => !isValidRoll(roll, records, clock.now))).toEqual([]);
  assertTotals(state, records);
}
