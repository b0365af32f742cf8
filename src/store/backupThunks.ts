import { format } from 'date-fns/format';

import { frameRepository } from '../database/repositories/frameRepository';
import { BACKUP_FORMAT, type Backup } from '../domain/backup/backup';
import { planBackupImport, type ImportMode } from '../domain/backup/planBackupImport';
import { serializeBackup } from '../domain/backup/serializeBackup';
import type { ChangeSet } from '../domain/collection';
import type { TextFile } from '../services/files/FileService';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

export function createBackupFile(): AppThunk<TextFile> {
  // Inside a transaction, the store and the frames are in the same state.
  return (_dispatch, getState, { database, services }) =>
    database.runTransaction(async (connection) => {
      const now = services.getNow();
      const frames = await frameRepository.getAll(connection);
      return {
        name: `${BACKUP_FORMAT}-${format(now, 'yyyy-MM-dd-HHmm')}.json`,
        mimeType: 'application/json',
        text: serializeBackup(getState().collection, frames, now),
      };
    });
}

export function importBackup(backup: Backup, mode: ImportMode): AppThunk<ChangeSet> {
  return commitChanges(async (collection, { connection }) => {
    const localFrames = mode === 'merge' ? await frameRepository.getAll(connection) : [];
    return planBackupImport(collection, backup, mode, localFrames);
  });
}
