/** Columns have the names of the record fields, so that a row is a record without conversion. */
export const CREATE_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency TEXT NOT NULL CHECK (currency <> ''),
  reminderDays INTEGER NOT NULL CHECK (reminderDays IN (7, 30, 60)),
  language TEXT NOT NULL CHECK (language IN ('en', 'zh'))
) STRICT;

CREATE TABLE customStocks (
  id TEXT PRIMARY KEY,
  brand TEXT NOT NULL,
  model TEXT NOT NULL CHECK (model <> ''),
  iso INTEGER CHECK (iso > 0),
  kind TEXT CHECK (kind IN ('color_neg', 'slide', 'bw', 'cine')),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE gear (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('camera', 'lens', 'accessory')),
  modelId TEXT,
  brand TEXT NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  format TEXT CHECK (format IS NULL OR type = 'camera'),
  mount TEXT,
  serialNumber TEXT,
  purchasePriceCents INTEGER CHECK (purchasePriceCents >= 0),
  channel TEXT NOT NULL,
  purchasedAt TEXT,
  status TEXT NOT NULL CHECK (status IN ('owned', 'sold')),
  salePriceCents INTEGER CHECK (salePriceCents >= 0),
  soldAt TEXT CHECK (soldAt >= purchasedAt),
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (status = 'sold' OR (salePriceCents IS NULL AND soldAt IS NULL))
) STRICT;

CREATE TABLE rolls (
  id TEXT PRIMARY KEY,
  stockId TEXT NOT NULL,
  stockSource TEXT NOT NULL CHECK (stockSource IN ('catalog', 'custom')),
  format TEXT NOT NULL CHECK (format IN ('135', '120', '110', 'instax', 'sheet', 'other')),
  unitPriceCents INTEGER CHECK (unitPriceCents >= 0),
  currency TEXT NOT NULL,
  purchasedAt TEXT,
  expiry TEXT,
  note TEXT NOT NULL,
  stage TEXT NOT NULL CHECK (stage IN ('in_stock', 'loaded', 'finished', 'developed')),
  cameraId TEXT REFERENCES gear (id) ON DELETE SET NULL,
  cameraName TEXT,
  lensId TEXT REFERENCES gear (id) ON DELETE SET NULL,
  lensName TEXT,
  exposures INTEGER CHECK (exposures BETWEEN 1 AND 72),
  exposureIndex INTEGER CHECK (exposureIndex > 0),
  loadedAt TEXT,
  finishedAt TEXT CHECK (finishedAt >= loadedAt),
  developedAt TEXT CHECK (developedAt >= finishedAt),
  lab TEXT,
  devCostCents INTEGER CHECK (devCostCents >= 0),
  devNote TEXT,
  notifId TEXT,
  reminderAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (stage <> 'loaded' OR cameraId IS NOT NULL),
  CHECK ((loadedAt IS NOT NULL) = (stage <> 'in_stock')),
  CHECK ((exposures IS NOT NULL) = (stage <> 'in_stock')),
  CHECK ((finishedAt IS NOT NULL) = (stage IN ('finished', 'developed'))),
  CHECK ((developedAt IS NOT NULL) = (stage = 'developed'))
) STRICT;

CREATE TABLE frames (
  rollId TEXT NOT NULL REFERENCES rolls (id) ON DELETE CASCADE,
  frameNumber INTEGER NOT NULL CHECK (frameNumber BETWEEN 1 AND 72),
  capturedAt TEXT NOT NULL,
  fNumber REAL CHECK (fNumber > 0),
  exposureSeconds REAL CHECK (exposureSeconds > 0),
  lensId TEXT REFERENCES gear (id) ON DELETE SET NULL,
  note TEXT NOT NULL,
  PRIMARY KEY (rollId, frameNumber)
) STRICT;

CREATE INDEX rollsByCamera ON rolls (cameraId);
CREATE INDEX rollsByLens ON rolls (lensId);
CREATE INDEX framesByLens ON frames (lensId)`;
