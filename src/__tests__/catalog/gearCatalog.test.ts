import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findDuplicates } from '../../../test/findDuplicates';
import { gearMakers } from '../../catalog/gear/makers';
import specLabels from '../../catalog/gear/specLabels.json';
import { findGearModel, gearModels } from '../../catalog/gearCatalog';
import { BODY_STYLES, type GearModel } from '../../catalog/types';
import { CAMERA_FORMATS } from '../../domain/formats';
import type { GearType } from '../../domain/gear/gearType';

const GEAR_DIRECTORY = path.join(__dirname, '../../catalog/gear');
const MAX_SPEC_VALUE_LENGTH = 32;
const ACCESSORY_BODY_STYLES = ['flash', 'meter', 'film_back', 'accessory'] as const;
const CLASSIC_BRANDS = [
  'Nikon',
  'Canon',
  'Leica',
  'Olympus',
  'Pentax',
  'Minolta',
  'Contax',
  'Hasselblad',
  'Mamiya',
  'Rollei',
  'Fujifilm',
  'Bronica',
  'Yashica',
  'Ricoh',
  'Konica',
];

const englishSchema = z.string().regex(/^\P{Script=Han}+$/u);
const chineseSchema = z.string().regex(/\p{Script=Han}/u);
const translatedTextSchema = z.strictObject({ en: englishSchema, zh: chineseSchema });
const specSchema = z.strictObject({
  label: translatedTextSchema,
  value: z.strictObject({
    en: englishSchema.max(MAX_SPEC_VALUE_LENGTH),
    zh: z.string().min(1).max(MAX_SPEC_VALUE_LENGTH),
  }),
});
const baseModelSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z0-9]+)+$/),
  brand: z.string().min(1),
  name: z.string().min(1),
  aliases: z.array(z.string().min(1)),
  specs: z.array(specSchema).min(5),
  features: z.array(translatedTextSchema).min(2).max(4),
  aiGenerated: z.literal(true),
  coverAsset: z.string().min(1),
});
const gearModelSchema = z.discriminatedUnion('type', [
  baseModelSchema.extend({
    type: z.literal('camera'),
    format: z.enum(CAMERA_FORMATS),
    mount: z.string().min(1).nullable(),
    bodyStyle: z.enum(BODY_STYLES).exclude(['lens', ...ACCESSORY_BODY_STYLES]),
  }),
  baseModelSchema.extend({
    type: z.literal('lens'),
    format: z.null(),
    mount: z.string().min(1),
    bodyStyle: z.literal('lens'),
  }),
  baseModelSchema.extend({
    type: z.literal('accessory'),
    format: z.null(),
    mount: z.null(),
    bodyStyle: z.enum(ACCESSORY_BODY_STYLES),
  }),
]);

function getModelsOfType(type: GearType): GearModel[] {
  return gearModels.filter((model) => model.type === type);
}

describe('gearModels', () => {
  it('matches the schema', () => {
    const errors = gearModels.flatMap((model) => {
      const { error } = gearModelSchema.safeParse(model);
      return error ? [`${model.id}: ${z.prettifyError(error)}`] : [];
    });

    expect(errors).toEqual([]);
  });

  it.each<[number, GearType]>([
    [100, 'camera'],
    [50, 'lens'],
    [10, 'accessory'],
  ])('has at least %i models of type %s', (minimumCount, type) => {
    expect(getModelsOfType(type).length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has unique ids', () => {
    expect(findDuplicates(gearModels.map((model) => model.id))).toEqual([]);
  });

  it('has unique names within a brand', () => {
    expect(findDuplicates(gearModels.map((model) => `${model.brand} ${model.name}`))).toEqual([]);
  });

  it.each(['en', 'zh'] as const)('repeats no feature in language %s', (language) => {
    const features = gearModels.flatMap((model) => model.features);

    expect(findDuplicates(features.map((feature) => feature[language]))).toEqual([]);
  });

  it('has a camera of every classic brand', () => {
    const brands = getModelsOfType('camera').map((camera) => camera.brand);

    expect(brands).toEqual(expect.arrayContaining(CLASSIC_BRANDS));
  });

  it('has a camera of every format', () => {
    const formats = getModelsOfType('camera').map((camera) => camera.format);

    expect(new Set(formats)).toEqual(new Set(CAMERA_FORMATS));
  });

  it('has a camera for the mount of every lens', () => {
    const cameraMounts = new Set(getModelsOfType('camera').map((camera) => camera.mount));

    const unmatchedLenses = getModelsOfType('lens').filter((lens) => !cameraMounts.has(lens.mount));

    expect(unmatchedLenses.map((lens) => lens.id)).toEqual([]);
  });
});

describe('gearMakers', () => {
  it('includes every maker file', () => {
    const makerFileNames = readdirSync(GEAR_DIRECTORY).filter(
      (fileName) => fileName.endsWith('.json') && fileName !== 'specLabels.json',
    );

    const includedFileNames = gearMakers.map((maker) => `${maker.brand.toLowerCase()}.json`);

    expect(new Set(includedFileNames)).toEqual(new Set(makerFileNames));
  });

  it('uses exactly the label keys of specLabels.json', () => {
    const entries = gearMakers.flatMap((maker) => maker.models);

    const usedLabelKeys = entries.flatMap((entry) => Object.keys(entry.specs));

    expect(new Set(usedLabelKeys)).toEqual(new Set(Object.keys(specLabels)));
  });

  it.each(gearMakers)('has a Chinese alias for $brand', ({ brandAliases }) => {
    expect(brandAliases).toContainEqual(expect.stringMatching(/\p{Script=Han}/u));
  });
});

describe('findGearModel', () => {
  it('returns the model with the given id', () => {
    expect(findGearModel('nikon-fm2')).toMatchObject({ brand: 'Nikon', name: 'FM2' });
  });

  it('returns undefined for an unknown id', () => {
    expect(findGearModel('unknown-model')).toBeUndefined();
  });

  it('merges brand aliases with model aliases', () => {
    expect(findGearModel('olympus-mju-ii')?.aliases).toEqual(
      expect.arrayContaining(['奥林巴斯', 'Stylus Epic']),
    );
  });

  it('uses a language-neutral specification value in both languages', () => {
    expect(findGearModel('nikon-fm2')?.specs).toContainEqual({
      label: { en: 'Weight', zh: '重量' },
      value: { en: '540 g', zh: '540 g' },
    });
  });

  it('derives the cover path from the brand and the body style', () => {
    expect(findGearModel('leica-m6')?.coverAsset).toBe('gear/leica-rangefinder.webp');
  });
});
