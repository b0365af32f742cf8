import type { SqlConnection } from '../../src/database/SqlConnection';

/** Wraps `connection` so that each statement for which `shouldFail` returns true rejects. */
export function injectFailures(
  connection: SqlConnection,
  shouldFail: (sql: string) => boolean,
): SqlConnection {
  function runUnlessFailing<Result>(
    sql: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return shouldFail(sql) ? Promise.reject(new Error('Injected database failure')) : operation();
  }

  return {
    executeScript: (sql) => runUnlessFailing(sql, () => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      runUnlessFailing(sql, () => connection.runStatement(sql, parameters)),
    getRows: (sql, parameters) => runUnlessFailing(sql, () => connection.getRows(sql, parameters)),
    close: connection.close,
  };
}

export function isWriteStatement(sql: string): boolean {
  return /^(INSERT|REPLACE|UPDATE|DELETE)/.test(sql);
}
