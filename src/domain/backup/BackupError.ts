import type { BackupList } from './backup';

export interface FieldViolation {
  code: 'invalidField' | 'duplicateId' | 'missingReference' | 'unknownStock' | 'ruleViolation';
  field: string;
}

/** Why a file or a merge is refused. `code` selects the text that the user sees. */
export type BackupViolation =
  | { code: 'empty' | 'truncated' | 'foreign' | 'newerVersion' | 'tooLarge' | 'tooManyRolls' }
  | { code: 'invalidHeader'; field: string }
  | (FieldViolation & { list: BackupList; index: number })
  | { code: 'currencyMismatch'; backupCurrency: string; localCurrency: string }
  | { code: 'cameraConflict'; stockName: string; cameraName: string };

export class BackupError extends Error {
  readonly violation: BackupViolation;

  constructor(violation: BackupViolation) {
    super(`Backup refused: ${JSON.stringify(violation)}`);
    this.name = 'BackupError';
    this.violation = violation;
  }
}
