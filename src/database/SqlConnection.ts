export type SqlValue = string | number | null;

/** The part of a SQLite driver that the app uses. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}
