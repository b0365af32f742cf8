import type { SqlConnection } from './SqlConnection';

/** Runs transactions one at a time. Overlapping ones on one connection would undo each other. */
export class Database {
  private readonly connection: SqlConnection;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  /** `onCommit` runs after the commit and before the next transaction starts. */
  runTransaction<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result> {
    const transaction = this.queueTail.then(async () => {
      const result = await this.runAtomically(task);
      onCommit?.(result);
      return result;
    });
    // The caller receives the rejection; the queue continues.
    this.queueTail = transaction.catch(() => undefined);
    return transaction;
  }

  /**
   * Empties the write-ahead log, whose old pages `secure_delete` does not overwrite. A failure is
   * ignored: it loses no data, and the next call repeats the work.
   */
  async truncateLog(): Promise<void> {
    this.queueTail = this.queueTail
      .then(() => this.connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'))
      .catch(() => undefined);
    await this.queueTail;
  }

  private async runAtomically<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    try {
      await this.connection.executeScript('BEGIN');
      const result = await task(this.connection);
      await this.connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and would hide the cause.
      await this.connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
