import { getGearCoverPath } from './coverPaths';
import { gearMakers, type GearEntry, type GearMaker, type SpecValue } from './gear/makers';
import specLabelsJson from './gear/specLabels.json';
import type { GearModel, LocalizedText } from './types';

const specLabels: Record<string, LocalizedText> = specLabelsJson;

function toLocalizedText(value: SpecValue): LocalizedText {
  return typeof value === 'string' ? { en: value, zh: value } : value;
}

function createGearModel(maker: GearMaker, entry: GearEntry): GearModel {
  return {
    ...entry,
    brand: maker.brand,
    aliases: [...maker.brandAliases, ...entry.aliases],
    specs: Object.entries(entry.specs).map(([labelKey, value]) => ({
      label: specLabels[labelKey] ?? toLocalizedText(labelKey),
      value: toLocalizedText(value),
    })),
    aiGenerated: true,
    coverAsset: getGearCoverPath(maker.brand, entry.bodyStyle),
  };
}

export const gearModels: readonly GearModel[] = gearMakers.flatMap((maker) =>
  maker.models.map((entry) => createGearModel(maker, entry)),
);

const gearModelsById = new Map(gearModels.map((model) => [model.id, model]));

export function findGearModel(modelId: string): GearModel | undefined {
  return gearModelsById.get(modelId);
}
