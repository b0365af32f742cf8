import type { BackupRoll } from '../../src/domain/backup/backup';
import type { ChangeSet } from '../../src/domain/collection';
import type { Frame } from '../../src/domain/frames/frame';
import type { Gear } from '../../src/domain/gear/gear';
import type { Preferences } from '../../src/domain/settings/preferences';
import type { Settings } from '../../src/domain/settings/settings';
import type { CustomStock } from '../../src/domain/stocks/customStock';
import { buildSettings } from '../builders';

export type ModelFrame = Omit<Frame, 'rollId' | 'frameNumber'>;
export type ModelRoll = BackupRoll & { frames: ModelFrame[] };

export interface ModelRecords {
  rolls: ModelRoll[];
  gear: Gear[];
  customStocks: CustomStock[];
  settings: Settings;
}

/** The expected state. Commands mutate it without calling the app's rules. */
export interface Model {
  records: ModelRecords;
  preferences: Partial<Preferences>;
  backups: { text: string; records: ModelRecords }[];
  lastImport: { changes: ChangeSet; rolls: ModelRoll[]; customStocks: CustomStock[] } | null;
}

export function createModel(): Model {
  return {
    records: { rolls: [], gear: [], customStocks: [], settings: buildSettings() },
    preferences: {},
    backups: [],
    lastImport: null,
  };
}

export function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | null,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function hasId(items: { id: string }[], id: string): boolean {
  return findById(items, id) !== undefined;
}

export function listFrames({ id, frames }: ModelRoll): Frame[] {
  return frames.map((frame, index) => ({ ...frame, rollId: id, frameNumber: index + 1 }));
}
