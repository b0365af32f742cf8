import type BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../src/database/SqlConnection';

/** better-sqlite3 keeps the Error class of the first Jest sandbox, which `toThrow` rejects later. */
async function runWithLocalError<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

/** Adapts real SQLite for Node. `close` leaves `sqlite` open, so that a restart finds its data. */
export function createNodeConnection(sqlite: BetterSqlite.Database): SqlConnection {
  return {
    executeScript: (sql) => runWithLocalError(() => void sqlite.exec(sql)),
    runStatement: (sql, parameters) =>
      runWithLocalError(() => void sqlite.prepare(sql).run(parameters)),
    getRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runWithLocalError(() => sqlite.prepare(sql).all(parameters) as Row[]),
    close: () => Promise.resolve(),
  };
}
