import { writeChangeSet } from '../database/collectionStorage';
import type { SqlConnection } from '../database/SqlConnection';
import type { ChangeContext, ChangeSet, Collection } from '../domain/collection';
import { changesCommitted } from './collectionSlice';
import type { AppThunk } from './types';

type ChangePlanner = (
  collection: Collection,
  context: ChangeContext & { connection: SqlConnection },
) => ChangeSet | Promise<ChangeSet>;

function hasDeletions(changes: ChangeSet): boolean {
  const idLists = [changes.deletedRollIds, changes.deletedGearIds, changes.deletedCustomStockIds];
  return changes.clearsRecords === true || idLists.some((ids = []) => ids.length > 0);
}

/**
 * The only way to change the collection. `planChanges` runs inside the transaction, so it sees the
 * result of every earlier change. The store is updated only after the commit.
 */
export function commitChanges(planChanges: ChangePlanner): AppThunk<ChangeSet> {
  return async (dispatch, getState, { database, services }) => {
    const committedChanges = await database.runTransaction(
      async (connection) => {
        const context = { now: services.getNow(), createId: services.createId, connection };
        const changes = await planChanges(getState().collection, context);
        await writeChangeSet(connection, changes);
        return changes;
      },
      (changes) => dispatch(changesCommitted(changes)),
    );
    if (hasDeletions(committedChanges)) await database.truncateLog();
    return committedChanges;
  };
}
