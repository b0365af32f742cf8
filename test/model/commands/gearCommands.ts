import { getRecord } from '../../../src/domain/collection';
import { CAMERA_FORMATS } from '../../../src/domain/formats';
import type { GearFields, Sale } from '../../../src/domain/gear/gearForms';
import {
  addGear,
  deleteGear,
  editGear,
  revertGearSale,
  sellGear,
} from '../../../src/store/gearThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { drawChance, drawGearId, drawId, NAMES, NOTES, PRICES } from '../drawValues';
import { findById, type ModelRecords } from '../Model';
import { canHoldRoll } from '../modelRules';

const OWNED_FIELDS = { status: 'owned', salePriceCents: null, soldAt: null } as const;

function hasLoadedRoll({ rolls }: ModelRecords, gearId: string): boolean {
  return rolls.some(({ stage, cameraId }) => stage === 'loaded' && cameraId === gearId);
}

function drawSaleFields({ random, today }: CommandContext): Sale {
  return { salePriceCents: random.drawItem(PRICES), soldAt: random.drawItem([null, today]) };
}

function drawGearFields(context: CommandContext): GearFields {
  const { random } = context;
  const type = random.drawItem([
    'camera',
    'camera',
    'camera',
    'lens',
    'lens',
    'accessory',
  ] as const);
  return {
    type,
    modelId: random.drawItem([null, 'nikon-fm2']),
    brand: random.drawItem(['', 'Nikon']),
    name: random.drawItem(NAMES),
    format: type === 'camera' ? random.drawItem(CAMERA_FORMATS) : null,
    mount: random.drawItem([null, 'M42']),
    serialNumber: random.drawItem([null, '00123']),
    purchasePriceCents: random.drawItem(PRICES),
    channel: random.drawItem(['', '闲鱼']),
    purchasedAt: random.drawItem([null, '2026-03-01']),
    notes: random.drawItem(NOTES),
    ...(drawChance(context, 10) ? { status: 'sold', ...drawSaleFields(context) } : OWNED_FIELDS),
  };
}

function createUpdateRules(
  { records, nowInstant }: CommandContext,
  gearId: string,
  fields: Partial<GearFields>,
): Omit<Command, 'thunk'> {
  return {
    isAllowed: () => {
      const gear = findById(records.gear, gearId);
      if (!gear) return false;
      return canHoldRoll({ ...gear, ...fields }) || !hasLoadedRoll(records, gearId);
    },
    handleSuccess: () =>
      Object.assign(getRecord(records.gear, gearId), fields, { updatedAt: nowInstant }),
  };
}

function drawAddition(context: CommandContext): Command {
  const { records, nowInstant } = context;
  const fields = drawGearFields(context);
  return {
    thunk: addGear(fields),
    handleSuccess: (id: string) =>
      records.gear.push({ id, ...fields, createdAt: nowInstant, updatedAt: nowInstant }),
  };
}

function drawEdit(context: CommandContext): Command {
  const gearId = drawGearId(context);
  const fields = drawGearFields(context);
  return { thunk: editGear(gearId, fields), ...createUpdateRules(context, gearId, fields) };
}

function drawSale(context: CommandContext): Command {
  const gearId = drawGearId(context);
  const sale = drawSaleFields(context);
  return {
    thunk: sellGear(gearId, sale),
    ...createUpdateRules(context, gearId, { ...sale, status: 'sold' }),
  };
}

function drawSaleReversal(context: CommandContext): Command {
  const gearId = drawId(context, context.records.gear, ({ status }) => status === 'sold');
  return { thunk: revertGearSale(gearId), ...createUpdateRules(context, gearId, OWNED_FIELDS) };
}

function drawDeletion(context: CommandContext): Command {
  const { records } = context;
  const gearId = drawGearId(context);
  return {
    thunk: deleteGear(gearId),
    isAllowed: () => !hasLoadedRoll(records, gearId),
    handleSuccess: () => {
      records.gear = records.gear.filter(({ id }) => id !== gearId);
    },
  };
}

export const GEAR_COMMANDS: CommandGenerators = {
  addGear: { weight: 8, drawCommand: drawAddition },
  editGear: { weight: 5, drawCommand: drawEdit },
  sellGear: { weight: 2, drawCommand: drawSale },
  revertGearSale: { weight: 2, drawCommand: drawSaleReversal },
  deleteGear: { weight: 3, drawCommand: drawDeletion },
};
