import type { Frame } from './frames/frame';
import type { Gear } from './gear/gear';
import type { Roll } from './rolls/roll';
import { RuleError } from './RuleError';
import type { Settings } from './settings/settings';
import type { CustomStock } from './stocks/customStock';

/** The content of the database, except frames, which load on demand. */
export interface Collection {
  rolls: readonly Roll[];
  gear: readonly Gear[];
  customStocks: readonly CustomStock[];
  /** By roll id. A roll without frames has no entry. */
  frameCounts: Readonly<Record<string, number>>;
  settings: Settings;
}

/** One atomic change. A saved record replaces the record with its id, or is appended. */
export interface ChangeSet {
  /** Deletes every record, but not the settings, before the other fields apply. */
  clearsRecords?: boolean;
  savedRolls?: readonly Roll[];
  deletedRollIds?: readonly string[];
  savedGear?: readonly Gear[];
  /** Rolls that refer to this gear must be in `savedRolls`, with those ids set to null. */
  deletedGearIds?: readonly string[];
  savedCustomStocks?: readonly CustomStock[];
  deletedCustomStockIds?: readonly string[];
  /** Each entry replaces all frames of its roll. */
  frameLogs?: readonly { rollId: string; frames: readonly Frame[] }[];
  settings?: Settings;
}

export interface ChangeContext {
  now: Date;
  createId: () => string;
}

export function getRecord<Item extends { id: string }>(records: readonly Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RuleError('recordMissing', `No record has id ${id}`);
  return record;
}

export function getOptionalRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string | null,
): Item | null {
  return id === null ? null : getRecord(records, id);
}

export function filterByIds<Item extends { id: string }>(
  records: readonly Item[],
  ids: readonly string[],
): Item[] {
  const idSet = new Set(ids);
  return records.filter((record) => idSet.has(record.id));
}
