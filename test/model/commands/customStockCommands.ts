import { getRecord } from '../../../src/domain/collection';
import type { CustomStockFields } from '../../../src/domain/stocks/customStock';
import { FILM_KINDS } from '../../../src/domain/stocks/filmKind';
import {
  addCustomStock,
  deleteCustomStock,
  editCustomStock,
} from '../../../src/store/customStockThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { drawId, NAMES } from '../drawValues';
import { hasId } from '../Model';

function drawStockFields({ random }: CommandContext): CustomStockFields {
  return {
    brand: random.drawItem(['', 'Svema']),
    model: random.drawItem(NAMES),
    iso: random.drawItem([null, 64]),
    kind: random.drawItem([null, ...FILM_KINDS]),
  };
}

function drawAddition(context: CommandContext): Command {
  const { records, nowInstant } = context;
  const fields = drawStockFields(context);
  return {
    thunk: addCustomStock(fields),
    handleSuccess: (id: string) =>
      records.customStocks.push({ id, ...fields, createdAt: nowInstant, updatedAt: nowInstant }),
  };
}

function drawEdit(context: CommandContext): Command {
  const { records, nowInstant } = context;
  const stockId = drawId(context, records.customStocks);
  const fields = drawStockFields(context);
  return {
    thunk: editCustomStock(stockId, fields),
    isAllowed: () => hasId(records.customStocks, stockId),
    handleSuccess: () =>
      Object.assign(getRecord(records.customStocks, stockId), fields, { updatedAt: nowInstant }),
  };
}

function drawDeletion(context: CommandContext): Command {
  const { records } = context;
  const stockId = drawId(context, records.customStocks);
  return {
    thunk: deleteCustomStock(stockId),
    isAllowed: () => records.rolls.every((roll) => roll.stockId !== stockId),
    handleSuccess: () => {
      records.customStocks = records.customStocks.filter(({ id }) => id !== stockId);
    },
  };
}

export const CUSTOM_STOCK_COMMANDS: CommandGenerators = {
  addCustomStock: { weight: 2, drawCommand: drawAddition },
  editCustomStock: { weight: 2, drawCommand: drawEdit },
  deleteCustomStock: { weight: 2, drawCommand: drawDeletion },
};
