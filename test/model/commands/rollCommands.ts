import { getRecord, type ChangeSet } from '../../../src/domain/collection';
import { addRolls, deleteRolls, editRolls, setStorageNotes } from '../../../src/store/rollThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { drawLensId, drawPurchase, drawRollIds, NOTES, PRICES } from '../drawValues';
import { findById, hasId } from '../Model';
import { appendRolls, getStockFields, isKnownStock, isLensOrNull, updateRoll } from '../modelRules';

function drawAddition(context: CommandContext): Command {
  const purchase = drawPurchase(context);
  return {
    thunk: addRolls(purchase),
    isAllowed: () => isKnownStock(context.records, purchase.stockId),
    handleSuccess: ({ savedRolls }: ChangeSet) => appendRolls(context, [purchase], savedRolls),
  };
}

function drawEdit(context: CommandContext): Command {
  const { records, random } = context;
  const rollIds = drawRollIds(context, random.drawItem([undefined, 'loaded'] as const));
  const { quantity, ...purchaseFields } = drawPurchase(context);
  const lensId = drawLensId(context);
  const shootingFields = { lensId, exposures: random.drawItem([1, 24]), exposureIndex: 1600 };
  const labFields = { lab: 'Home', devCostCents: random.drawItem(PRICES), devNote: null };

  function canEditRoll(rollId: string): boolean {
    const roll = findById(records.rolls, rollId);
    if (!roll) return false;
    if (roll.stage === 'in_stock') return true;
    return roll.frames.length <= shootingFields.exposures && isLensOrNull(records, lensId);
  }

  function editRoll(rollId: string): void {
    const roll = getRecord(records.rolls, rollId);
    updateRoll(context, rollId, {
      ...purchaseFields,
      ...getStockFields(purchaseFields.stockId),
      ...(roll.stage !== 'in_stock' && shootingFields),
      ...(roll.lensId !== null && lensId === null && { lensName: null }),
      ...(roll.stage === 'developed' && labFields),
    });
  }

  return {
    thunk: editRolls(rollIds, { ...purchaseFields, ...shootingFields, ...labFields }),
    isAllowed: () => isKnownStock(records, purchaseFields.stockId) && rollIds.every(canEditRoll),
    handleSuccess: () => rollIds.forEach(editRoll),
  };
}

function drawStorageChange(context: CommandContext): Command {
  const notes = new Map(drawRollIds(context).map((id) => [id, context.random.drawItem(NOTES)]));
  return {
    thunk: setStorageNotes(notes),
    isAllowed: () => [...notes.keys()].every((id) => hasId(context.records.rolls, id)),
    handleSuccess: () => notes.forEach((note, id) => updateRoll(context, id, { note })),
  };
}

function drawDeletion(context: CommandContext): Command {
  const { records } = context;
  const rollIds = drawRollIds(context);
  return {
    thunk: deleteRolls(rollIds),
    handleSuccess: () => {
      records.rolls = records.rolls.filter(({ id }) => !rollIds.includes(id));
    },
  };
}

export const ROLL_COMMANDS: CommandGenerators = {
  addRolls: { weight: 7, drawCommand: drawAddition },
  editRolls: { weight: 4, drawCommand: drawEdit },
  setStorageNotes: { weight: 2, drawCommand: drawStorageChange },
  deleteRolls: { weight: 4, drawCommand: drawDeletion },
};
