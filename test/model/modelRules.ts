import { getRecord } from '../../src/domain/collection';
import type { Gear } from '../../src/domain/gear/gear';
import type { RollStage } from '../../src/domain/rolls/roll';
import type { RollPurchase } from '../../src/domain/rolls/rollForms';
import type { CommandContext } from './Command';
import { CATALOG_STOCK_IDS } from './drawValues';
import { findById, hasId, type ModelRecords, type ModelRoll } from './Model';

export const UNLOADED_FIELDS = {
  cameraId: null,
  cameraName: null,
  lensId: null,
  lensName: null,
  exposures: null,
  exposureIndex: null,
  loadedAt: null,
};
export const UNDEVELOPED_FIELDS = {
  developedAt: null,
  lab: null,
  devCostCents: null,
  devNote: null,
};

export function isKnownStock({ customStocks }: ModelRecords, stockId: string): boolean {
  return CATALOG_STOCK_IDS.includes(stockId) || hasId(customStocks, stockId);
}

export function isAtStage({ rolls }: ModelRecords, rollId: string, stage: RollStage): boolean {
  return findById(rolls, rollId)?.stage === stage;
}

export function canHoldRoll(gear?: Pick<Gear, 'type' | 'status'>): boolean {
  return gear?.type === 'camera' && gear.status === 'owned';
}

export function isLensOrNull({ gear }: ModelRecords, lensId: string | null): boolean {
  return lensId === null || findById(gear, lensId)?.type === 'lens';
}

export function getStockFields(stockId: string): Pick<ModelRoll, 'stockId' | 'stockSource'> {
  return { stockId, stockSource: CATALOG_STOCK_IDS.includes(stockId) ? 'catalog' : 'custom' };
}

/** Appends one roll per unit of `purchases`. Only the ids come from the app's `savedRolls`. */
export function appendRolls(
  { records, nowInstant }: CommandContext,
  purchases: RollPurchase[],
  savedRolls: readonly { id: string }[] = [],
): ModelRoll[] {
  const units = purchases.flatMap((purchase) =>
    Array<RollPurchase>(purchase.quantity).fill(purchase),
  );
  const rolls = units.map((unit, index): ModelRoll => ({
    id: savedRolls[index]?.id ?? 'unsaved',
    ...getStockFields(unit.stockId),
    format: unit.format,
    unitPriceCents: unit.unitPriceCents,
    currency: records.settings.currency,
    purchasedAt: unit.purchasedAt,
    expiry: unit.expiry,
    note: unit.note,
    stage: 'in_stock',
    ...UNLOADED_FIELDS,
    finishedAt: null,
    ...UNDEVELOPED_FIELDS,
    frames: [],
    createdAt: nowInstant,
    updatedAt: nowInstant,
  }));
  records.rolls.push(...rolls);
  return rolls;
}

export function updateRoll(
  { records, nowInstant }: CommandContext,
  rollId: string,
  fields: Partial<ModelRoll>,
): void {
  Object.assign(getRecord(records.rolls, rollId), fields, { updatedAt: nowInstant });
}

/**
 * The reference rule: a link leads to gear of the right type and has its current name. Any other
 * link becomes null and keeps the last name.
 */
export function applyReferenceRule(records: ModelRecords): void {
  for (const roll of records.rolls) {
    for (const type of ['camera', 'lens'] as const) {
      const gear = findById(records.gear, roll[`${type}Id`]);
      if (gear?.type === type) roll[`${type}Name`] = `${gear.brand} ${gear.name}`.trim();
      else roll[`${type}Id`] = null;
    }
    for (const frame of roll.frames) {
      if (!isLensOrNull(records, frame.lensId)) frame.lensId = null;
    }
  }
}
