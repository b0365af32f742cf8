import type { GearModel, LocalizedText } from '../types';
import nikon from './nikon.json';

/** A plain string is language-neutral, such as "540 g". */
export type SpecValue = string | LocalizedText;

export interface GearEntry extends Omit<
  GearModel,
  'brand' | 'specs' | 'aiGenerated' | 'coverAsset'
> {
  /** Values by their key in specLabels.json, in display order. */
  specs: Record<string, SpecValue>;
}

export interface GearMaker {
  brand: string;
  brandAliases: string[];
  models: GearEntry[];
}

// The catalog tests validate the JSON, so that startup does not have to.
export const gearMakers = [nikon] as readonly GearMaker[];
