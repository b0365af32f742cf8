import type { ChangeSet } from '../../domain/collection';
import { frameSchema, type Frame } from '../../domain/frames/frame';
import type { SqlConnection } from '../SqlConnection';
import { deleteRows, upsertRows, type TableDefinition } from './bulkStatements';

const FRAME_TABLE: TableDefinition<Frame> = {
  name: 'frames',
  columns: frameSchema.keyof().options,
  primaryKey: 'rollId, frameNumber',
};

export const frameRepository = {
  getAll(connection: SqlConnection): Promise<Frame[]> {
    return connection.getRows('SELECT * FROM frames ORDER BY rollId, frameNumber');
  },

  getByRoll(connection: SqlConnection, rollId: string): Promise<Frame[]> {
    return connection.getRows('SELECT * FROM frames WHERE rollId = ? ORDER BY frameNumber', [
      rollId,
    ]);
  },

  async countByRoll(connection: SqlConnection): Promise<Record<string, number>> {
    const rows = await connection.getRows<{ rollId: string; frameCount: number }>(
      'SELECT rollId, COUNT(*) AS frameCount FROM frames GROUP BY rollId',
    );
    return Object.fromEntries(rows.map((row) => [row.rollId, row.frameCount]));
  },

  async replaceLogs(
    connection: SqlConnection,
    frameLogs: ChangeSet['frameLogs'] = [],
  ): Promise<void> {
    const rollIds = frameLogs.map((frameLog) => frameLog.rollId);
    const frames = frameLogs.flatMap((frameLog) => frameLog.frames);
    await deleteRows(connection, FRAME_TABLE.name, 'rollId', rollIds);
    await upsertRows(connection, FRAME_TABLE, frames);
  },
};
