import { gearSchema, type Gear } from '../../domain/gear/gear';
import { rollSchema, type Roll } from '../../domain/rolls/roll';
import { customStockSchema, type CustomStock } from '../../domain/stocks/customStock';
import type { SqlConnection, SqlValue } from '../SqlConnection';
import { deleteRows, upsertRows } from './bulkStatements';

interface RecordRepository<Row> {
  getAll: (connection: SqlConnection) => Promise<Row[]>;
  saveMany: (connection: SqlConnection, rows?: readonly Row[]) => Promise<void>;
  deleteMany: (connection: SqlConnection, ids?: readonly string[]) => Promise<void>;
  deleteAll: (connection: SqlConnection) => Promise<void>;
}

/** Creates the repository of a table whose primary key is `id`. */
function createRecordRepository<Row extends Record<string, SqlValue>>(
  name: string,
  columns: readonly (keyof Row & string)[],
): RecordRepository<Row> {
  return {
    getAll: (connection) => connection.getRows<Row>(`SELECT * FROM ${name} ORDER BY rowid`),
    saveMany: (connection, rows = []) =>
      upsertRows(connection, { name, columns, primaryKey: 'id' }, rows),
    deleteMany: (connection, ids = []) => deleteRows(connection, name, 'id', ids),
    deleteAll: (connection) => connection.runStatement(`DELETE FROM ${name}`, []),
  };
}

export const rollRepository = createRecordRepository<Roll>('rolls', rollSchema.keyof().options);
export const gearRepository = createRecordRepository<Gear>('gear', gearSchema.keyof().options);
export const customStockRepository = createRecordRepository<CustomStock>(
  'customStocks',
  customStockSchema.keyof().options,
);
