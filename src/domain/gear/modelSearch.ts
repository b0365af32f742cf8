import { gearModels } from '../../catalog/gearCatalog';
import type { GearModel } from '../../catalog/types';
import { buildSearchText, filterByQuery } from '../../utils/search';
import type { GearType } from './gearType';

interface ModelFilter {
  query: string;
  type: GearType;
  /** When false, a query also finds models of the other types. */
  isTypeFixed: boolean;
}

function buildModelSearchText({ brand, name, aliases, mount }: GearModel): string {
  // Each alias is joined to the name, because Chinese is typed without a space: "尼康FM2".
  return buildSearchText([...[brand, ...aliases].map((prefix) => prefix + name), mount]);
}

const searchTextByModelId = new Map<string | null, string>(
  gearModels.map((model) => [model.id, buildModelSearchText(model)]),
);

/** Returns an empty string when `modelId` is not in the catalog. */
export function getModelSearchText(modelId: string | null): string {
  return searchTextByModelId.get(modelId) ?? '';
}

/** Returns the matching models of `type`, followed by those of the other types where allowed. */
export function searchGearModels({ query, type, isTypeFixed }: ModelFilter): GearModel[] {
  const matches = filterByQuery(gearModels, query, (model) => getModelSearchText(model.id));
  const matchesOfType = matches.filter((model) => model.type === type);
  if (isTypeFixed || query.trim() === '') return matchesOfType;
  return [...matchesOfType, ...matches.filter((model) => model.type !== type)];
}
