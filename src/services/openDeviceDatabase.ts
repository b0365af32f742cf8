import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../database/SqlConnection';

const DATABASE_NAME = 'silvershelf.db';

export async function openDeviceDatabase(databaseName = DATABASE_NAME): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
