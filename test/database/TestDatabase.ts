import BetterSqlite from 'better-sqlite3';

import { loadCollection } from '../../src/database/collectionStorage';
import { frameRepository } from '../../src/database/repositories/frameRepository';
import type { SqlConnection } from '../../src/database/SqlConnection';
import type { Collection } from '../../src/domain/collection';
import type { Frame } from '../../src/domain/frames/frame';
import { buildSettings } from '../builders';
import { createNodeConnection } from './createNodeConnection';
import { injectFailures, isWriteStatement } from './injectFailures';

/** Real SQLite, with a switch for failures and reads that bypass the store. */
export class TestDatabase {
  readonly sqlite: BetterSqlite.Database;
  readonly connection: SqlConnection;
  shouldFail: (sql: string) => boolean = () => false;

  constructor(filePath = ':memory:') {
    this.sqlite = new BetterSqlite(filePath);
    // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
    this.sqlite.pragma('foreign_keys = OFF');
    this.connection = injectFailures(createNodeConnection(this.sqlite), (sql) =>
      this.shouldFail(sql),
    );
  }

  failWrites(): void {
    this.shouldFail = isWriteStatement;
  }

  clearFailures(): void {
    this.shouldFail = () => false;
  }

  readCollection(): Promise<Collection> {
    return loadCollection(createNodeConnection(this.sqlite), buildSettings());
  }

  readFrames(): Promise<Frame[]> {
    return frameRepository.getAll(createNodeConnection(this.sqlite));
  }
}
