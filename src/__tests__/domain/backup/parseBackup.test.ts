import fc from 'fast-check';

import { buildRoll } from '../../../../test/builders';
import { buildBackupText, parseBackupText } from '../../../../test/builders/backupFiles';
import fixture from '../../../../test/fixtures/backup-v1.json';
import type { BackupList } from '../../../domain/backup/backup';
import { BackupError, type BackupViolation } from '../../../domain/backup/BackupError';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { MAX_BACKUP_BYTES, MAX_ROLL_COUNT } from '../../../domain/limits';

const FIXTURE_TEXT = JSON.stringify(fixture);
const { format, version, ...expectedBackup } = fixture;

function findViolation(content: string | Uint8Array): BackupViolation | null {
  try {
    parseBackup(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.violation;
    throw error;
  }
}

function changeFile(fields: object): string {
  return JSON.stringify({ ...fixture, ...fields });
}

function changeRecord(list: BackupList, index: number, fields: object): string {
  const records: object[] = [...fixture[list]];
  records[index] = { ...records[index], ...fields };
  return changeFile({ [list]: records });
}

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
  it.each([
    ['no changes', FIXTURE_TEXT],
    ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF and tabs', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(fixture, reverseKeys)],
    ['unknown keys', changeRecord('rolls', 0, { notifId: 'foreign-id', color: 'red' })],
  ])('reads a version 1 file with %s', (_name, text) => {
    expect(parseBackupText(text)).toEqual(expectedBackup);
  });

  it.each([
    ['a zero-length file', '', 'empty'],
    ['only white space', '\uFEFF \r\n', 'empty'],
    ['a CSV file', 'Brand,Model\nKodak,Gold', 'foreign'],
    ['a JPEG file', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'foreign'],
    ["another app's JSON", '{"version":1,"rolls":[]}', 'foreign'],
    ['a newer version', JSON.stringify({ format, version: version + 1 }), 'newerVersion'],
    ['a missing list', changeFile({ frames: undefined }), 'invalidHeader'],
    ['too many rolls', changeFile({ rolls: Array(MAX_ROLL_COUNT + 1) }), 'tooManyRolls'],
  ])('refuses %s', (_name, content, code) => {
    expect(findViolation(content)?.code).toBe(code);
  });

  it('refuses an oversized file', () => {
    expect(findViolation(new Uint8Array(MAX_BACKUP_BYTES + 1))).toEqual({ code: 'tooLarge' });
  });

  it('names an invalid setting', () => {
    const text = changeFile({ settings: { ...fixture.settings, reminderDays: 10 } });

    expect(findViolation(text)).toEqual({ code: 'invalidHeader', field: 'settings.reminderDays' });
  });

  it('refuses a file that is cut at any byte', () => {
    const bytes = new TextEncoder().encode(FIXTURE_TEXT);
    const codes = new Set<string | undefined>();

    for (let length = 1; length < bytes.length; length++) {
      codes.add(findViolation(bytes.subarray(0, length))?.code);
    }

    expect([...codes]).toEqual(['truncated']);
  });

  it.each<[BackupList, number, string, unknown, string]>([
    ['rolls', 0, 'unitPriceCents', -1, 'invalidField'],
    ['rolls', 0, 'purchasedAt', '2026-02-30', 'invalidField'],
    ['rolls', 0, 'expiry', '2028-02-28', 'invalidField'],
    ['rolls', 0, 'stage', undefined, 'invalidField'],
    ['rolls', 3, 'id', 'roll-1', 'duplicateId'],
    ['rolls', 0, 'stockId', 'future-film', 'unknownStock'],
    ['rolls', 2, 'stockId', 'missing', 'missingReference'],
    ['rolls', 1, 'cameraId', 'missing', 'missingReference'],
    ['rolls', 1, 'lensId', 'missing', 'missingReference'],
    ['rolls', 1, 'cameraId', null, 'ruleViolation'],
    ['rolls', 1, 'cameraId', 'camera-2', 'ruleViolation'],
    ['rolls', 1, 'cameraId', 'lens-1', 'ruleViolation'],
    ['rolls', 0, 'devCostCents', 500, 'ruleViolation'],
    ['rolls', 3, 'finishedAt', '2020-01-01T00:00:00.000Z', 'ruleViolation'],
    ['rolls', 0, 'currency', '$', 'ruleViolation'],
    ['gear', 1, 'id', 'camera-1', 'duplicateId'],
    ['gear', 2, 'soldAt', '2001-01-01', 'ruleViolation'],
    ['customStocks', 0, 'model', '', 'invalidField'],
    ['customStocks', 0, 'id', 'kodak-gold-200', 'duplicateId'],
    ['frames', 0, 'rollId', 'missing', 'missingReference'],
    ['frames', 0, 'lensId', 'missing', 'missingReference'],
    ['frames', 1, 'frameNumber', 1, 'duplicateId'],
    ['frames', 1, 'frameNumber', 3, 'ruleViolation'],
  ])('refuses %s[%i].%s = %p as %s', (list, index, field, value, code) => {
    const text = changeRecord(list, index, { [field]: value });

    expect(findViolation(text)).toEqual({ code, list, index, field });
  });

  it.each([
    ['on an in-stock roll', changeRecord('frames', 0, { rollId: 'roll-1' })],
    ['beyond the exposure count', changeRecord('rolls', 1, { exposures: 1 })],
  ])('refuses a frame %s', (_name, text) => {
    expect(findViolation(text)).toMatchObject({ code: 'ruleViolation', field: 'frameNumber' });
  });

  it('accepts frames in any order', () => {
    expect(findViolation(changeFile({ frames: [...fixture.frames].reverse() }))).toBeNull();
  });

  it('accepts a gear model that the catalog lacks', () => {
    expect(findViolation(changeRecord('gear', 0, { modelId: 'future-model' }))).toBeNull();
  });

  it('refuses any JSON value in place of a record', () => {
    const lists = fc.constantFrom('rolls', 'gear', 'customStocks', 'frames');
    fc.assert(
      fc.property(lists, fc.jsonValue(), (list, value) => {
        expect(findViolation(changeFile({ [list]: [value] }))?.code).toBe('invalidField');
      }),
      { seed: 5 },
    );
  });
});

describe('serializeBackup', () => {
  it('leaves out the reminder fields', () => {
    const roll = buildRoll({ notifId: 'expiry-2028-02', reminderAt: '2028-01-30T09:00:00.000Z' });

    expect(buildBackupText({ rolls: [roll] })).not.toMatch(/notifId|reminderAt/);
  });

  it('does not return a file that an import would refuse', () => {
    const roll = buildRoll({ stockSource: 'custom', stockId: 'missing' });

    expect(() => buildBackupText({ rolls: [roll] })).toThrow(BackupError);
  });
});
