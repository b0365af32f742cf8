import { getRecord, type ChangeSet } from '../domain/collection';
import { getUpdateInstant } from '../domain/getUpdateInstant';
import { RuleError } from '../domain/RuleError';
import type { CustomStockFields } from '../domain/stocks/customStock';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

/** Resolves to the id of the new stock. */
export function addCustomStock(fields: CustomStockFields): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    await dispatch(
      commitChanges((_collection, { now }) => {
        const createdAt = now.toISOString();
        return { savedCustomStocks: [{ id, ...fields, createdAt, updatedAt: createdAt }] };
      }),
    );
    return id;
  };
}

export function editCustomStock(stockId: string, fields: CustomStockFields): AppThunk<ChangeSet> {
  return commitChanges(({ customStocks }, { now }) => {
    const stock = getRecord(customStocks, stockId);
    const updatedAt = getUpdateInstant(stock, now);
    return { savedCustomStocks: [{ ...stock, ...fields, updatedAt }] };
  });
}

export function deleteCustomStock(stockId: string): AppThunk<ChangeSet> {
  return commitChanges(({ rolls }) => {
    if (rolls.some((roll) => roll.stockId === stockId)) {
      throw new RuleError('stockInUse', `Cannot delete stock ${stockId}: a roll refers to it`);
    }
    return { deletedCustomStockIds: [stockId] };
  });
}
