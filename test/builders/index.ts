import type { Frame } from '../../src/domain/frames/frame';
import { getGearName, type Gear } from '../../src/domain/gear/gear';
import type { Roll } from '../../src/domain/rolls/roll';
import type { RollPurchase } from '../../src/domain/rolls/rollForms';
import { CLEARED_FIELDS_BY_STEP, hasReachedStage } from '../../src/domain/rolls/stageFields';
import type { Settings } from '../../src/domain/settings/settings';
import type { CustomStock } from '../../src/domain/stocks/customStock';

/** The default time of the fake clock: noon on 9 January 2027, local time. */
export const NOW = new Date(2027, 0, 9, 12);
export const TODAY = '2027-01-09';

const CREATED_AT = '2026-11-12T10:00:00.000Z';

let recordCount = 0;

function createRecordId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { currency: '$', reminderDays: 30, language: 'en', ...overrides };
}

export function buildPurchase(overrides: Partial<RollPurchase> = {}): RollPurchase {
  return {
    stockId: 'kodak-portra-400',
    quantity: 1,
    format: '135',
    unitPriceCents: 1500,
    purchasedAt: TODAY,
    expiry: null,
    note: '',
    ...overrides,
  };
}

/** Builds a roll with the dates that its `stage` requires. */
export function buildRoll(overrides: Partial<Roll> = {}): Roll {
  const stage = overrides.stage ?? 'in_stock';
  return {
    id: createRecordId('roll'),
    stockId: 'kodak-portra-400',
    stockSource: 'catalog',
    format: '135',
    unitPriceCents: 1500,
    currency: '$',
    purchasedAt: '2026-11-12',
    expiry: null,
    note: '',
    stage,
    ...CLEARED_FIELDS_BY_STEP.loaded,
    ...CLEARED_FIELDS_BY_STEP.finished,
    ...CLEARED_FIELDS_BY_STEP.developed,
    ...(hasReachedStage({ stage }, 'loaded') && {
      exposures: 36,
      loadedAt: new Date(2026, 11, 1, 12).toISOString(),
    }),
    ...(hasReachedStage({ stage }, 'finished') && {
      finishedAt: new Date(2026, 11, 10, 12).toISOString(),
    }),
    ...(stage === 'developed' && { developedAt: new Date(2026, 11, 20, 12).toISOString() }),
    notifId: null,
    reminderAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a roll that is in `camera`, or was, when `overrides` gives a later stage. */
export function buildRollInCamera(camera: Gear, overrides: Partial<Roll> = {}): Roll {
  return buildRoll({
    stage: 'loaded',
    cameraId: camera.id,
    cameraName: getGearName(camera),
    ...overrides,
  });
}

/** Builds an owned 135 camera, a Nikon FM2. */
export function buildGear(overrides: Partial<Gear> = {}): Gear {
  const type = overrides.type ?? 'camera';
  return {
    id: createRecordId('gear'),
    type,
    modelId: null,
    brand: 'Nikon',
    name: 'FM2',
    format: type === 'camera' ? '135' : null,
    mount: null,
    serialNumber: null,
    purchasePriceCents: 32_000,
    channel: '',
    purchasedAt: '2026-03-01',
    status: 'owned',
    salePriceCents: null,
    soldAt: null,
    notes: '',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCustomStock(overrides: Partial<CustomStock> = {}): CustomStock {
  return {
    id: createRecordId('stock'),
    brand: 'Svema',
    model: 'Foto 64',
    iso: 64,
    kind: 'bw',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildFrames(
  roll: Roll,
  frameCount: number,
  overrides: Partial<Frame> = {},
): Frame[] {
  return Array.from({ length: frameCount }, (_, index) => ({
    rollId: roll.id,
    frameNumber: index + 1,
    capturedAt: roll.loadedAt ?? CREATED_AT,
    fNumber: null,
    exposureSeconds: null,
    lensId: null,
    note: '',
    ...overrides,
  }));
}
