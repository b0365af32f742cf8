import type { CameraFormat, FilmFormat } from '../domain/formats';
import type { GearType } from '../domain/gear/gearType';
import type { FilmKind } from '../domain/stocks/filmKind';

export interface LocalizedText {
  en: string;
  zh: string;
}

export const FILM_PROCESSES = [
  'C-41',
  'E-6',
  'K-14',
  'ECN-2',
  'B&W',
  'B&W reversal',
  'Instant',
] as const;
export type FilmProcess = (typeof FILM_PROCESSES)[number];

/** A maker's published reciprocity data. All times are metered seconds. */
export interface Reciprocity {
  /** No correction is needed up to this time. */
  thresholdSeconds?: number;
  /** Corrected time = metered time ^ exponent, above 1 s. */
  exponent?: number;
  timeCorrections?: { meteredSeconds: number; correctedSeconds: number }[];
  /** Stops by which to open the aperture. Lengthening the time by as much underexposes. */
  apertureCorrections?: { meteredSeconds: number; stops: number }[];
  /** The maker does not recommend longer times. */
  maxSeconds?: number;
}

export interface FilmStock {
  id: string;
  brand: string;
  model: string;
  iso: number;
  kind: FilmKind;
  process: FilmProcess;
  formats: FilmFormat[];
  /** Null when no source confirms the production status. */
  discontinued: boolean | null;
  aliases: string[];
  /** Other names of the brand, such as "Fuji" and "富士". */
  brandAliases: string[];
  reciprocity: Reciprocity | null;
  /** Path of the cover, relative to assets/covers/. */
  coverAsset: string;
  /** Paragraphs are separated by an empty line. */
  description: LocalizedText;
}

export const BODY_STYLES = [
  'slr',
  'rangefinder',
  'tlr',
  'medium_format_slr',
  'compact',
  'instant',
  'view_camera',
  'lens',
  'flash',
  'meter',
  'film_back',
  'accessory',
] as const;
export type BodyStyle = (typeof BODY_STYLES)[number];

export interface GearModel {
  id: string;
  type: GearType;
  brand: string;
  /** The model name without the brand, such as "FM2". */
  name: string;
  /** Other names of the brand and of the model, for search. */
  aliases: string[];
  format: CameraFormat | null;
  mount: string | null;
  bodyStyle: BodyStyle;
  specs: { label: LocalizedText; value: LocalizedText }[];
  features: LocalizedText[];
  aiGenerated: boolean;
  /** Path of the cover, relative to assets/covers/. */
  coverAsset: string;
}
