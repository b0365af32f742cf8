import type { GearModel, LocalizedText } from '../types';
import bronica from './bronica.json';
import canon from './canon.json';
import contax from './contax.json';
import fujifilm from './fujifilm.json';
import gossen from './gossen.json';
import graflex from './graflex.json';
import hasselblad from './hasselblad.json';
import konica from './konica.json';
import leica from './leica.json';
import linhof from './linhof.json';
import mamiya from './mamiya.json';
import minolta from './minolta.json';
import nikon from './nikon.json';
import olympus from './olympus.json';
import pentax from './pentax.json';
import polaroid from './polaroid.json';
import ricoh from './ricoh.json';
import rollei from './rollei.json';
import sekonic from './sekonic.json';
import yashica from './yashica.json';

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
export const gearMakers = [
  nikon,
  canon,
  leica,
  olympus,
  pentax,
  minolta,
  contax,
  hasselblad,
  mamiya,
  rollei,
  fujifilm,
  bronica,
  yashica,
  ricoh,
  konica,
  polaroid,
  graflex,
  linhof,
  sekonic,
  gossen,
] as readonly GearMaker[];
