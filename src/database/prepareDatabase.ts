import { Database } from './Database';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version is ${storedVersion}, expected at most ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Configures `connection` and applies the pending `migrations`, each in one transaction. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const [versionRow] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  // `secure_delete` overwrites deleted content with zeros.
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  const database = new Database(connection);
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
  return database;
}
