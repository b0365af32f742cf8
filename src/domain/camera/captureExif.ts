export interface CameraExposure {
  fNumber: number;
  exposureSeconds: number;
  iso: number;
}

/** The EXIF values that the tools use. A value is null when the phone does not report it. */
export interface CaptureExif {
  exposure: CameraExposure | null;
  focalLength35mm: number | null;
}

type ExifTags = Readonly<Record<string, unknown>>;

/** iOS wraps `ISOSpeedRatings` in an array. Android writes 0 for a missing tag. */
function readNonZeroTag(tag: unknown): number | null {
  const value: unknown = Array.isArray(tag) ? tag[0] : tag;
  return typeof value === 'number' && Number.isFinite(value) && value !== 0 ? value : null;
}

function readPositiveTag(tag: unknown): number | null {
  const value = readNonZeroTag(tag);
  return value !== null && value > 0 ? value : null;
}

/** Converts a logarithmic APEX tag: the result is 2 ^ (tag × `exponentFactor`). */
function readApexTag(tag: unknown, exponentFactor: number): number | null {
  const value = readNonZeroTag(tag);
  return value === null ? null : readPositiveTag(2 ** (value * exponentFactor));
}

function readExposure(tags: ExifTags): CameraExposure | null {
  const fNumber = readPositiveTag(tags.FNumber) ?? readApexTag(tags.ApertureValue, 0.5);
  const exposureSeconds =
    readPositiveTag(tags.ExposureTime) ?? readApexTag(tags.ShutterSpeedValue, -1);
  const iso = readPositiveTag(tags.ISOSpeedRatings);
  if (fNumber === null || exposureSeconds === null || iso === null) return null;
  return { fNumber, exposureSeconds, iso };
}

/** Reads the tags of a capture in either the iOS or the Android shape. */
export function normalizeExif(tags: ExifTags = {}): CaptureExif {
  return {
    exposure: readExposure(tags),
    focalLength35mm:
      readPositiveTag(tags.FocalLenIn35mmFilm) ?? readPositiveTag(tags.FocalLengthIn35mmFilm),
  };
}
