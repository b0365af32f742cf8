import { splitIntoChunks } from '../../utils/collections';
import type { SqlConnection, SqlValue } from '../SqlConnection';

// Each statement crosses to native code, so rows are written in as few statements as SQLite allows.
const MAX_BOUND_VARIABLES = 32_766;

export interface TableDefinition<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
  primaryKey: string;
}

function repeatWithCommas(text: string, count: number): string {
  return Array<string>(count).fill(text).join(',');
}

/** Inserts or updates `rows`. REPLACE is avoided: its implicit delete would cascade to frames. */
export async function upsertRows<Row extends Record<string, SqlValue>>(
  connection: SqlConnection,
  { name, columns, primaryKey }: TableDefinition<Row>,
  rows: readonly Row[],
): Promise<void> {
  const rowPlaceholder = `(${repeatWithCommas('?', columns.length)})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_BOUND_VARIABLES / columns.length))) {
    await connection.runStatement(
      `INSERT INTO ${name} (${columns.join(',')})
       VALUES ${repeatWithCommas(rowPlaceholder, chunk.length)}
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(',')}`,
      chunk.flatMap((row) => columns.map((column): SqlValue => row[column] ?? null)),
    );
  }
}

export async function deleteRows(
  connection: SqlConnection,
  tableName: string,
  column: string,
  values: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(values, MAX_BOUND_VARIABLES)) {
    await connection.runStatement(
      `DELETE FROM ${tableName} WHERE ${column} IN (${repeatWithCommas('?', chunk.length)})`,
      chunk,
    );
  }
}
