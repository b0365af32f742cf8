import { groupBy } from '../../utils/collections';
import { compareText } from '../../utils/text';
import type { Preferences } from '../settings/preferences';
import { getStock, type StocksById } from '../stocks/stock';
import type { RollGroup } from './groupRolls';
import type { Roll, RollStage } from './roll';

type SectionHeading =
  | { mode: 'stage'; key: RollStage }
  /** `key` is the storage note or the brand in upper case; empty for rolls without one. */
  | { mode: 'storage' | 'brand'; key: string };

export type RollSection = SectionHeading & { rollCount: number; groups: readonly RollGroup[] };

/** The rolls that wait for an action come first. */
const STAGE_ORDER = ['loaded', 'finished', 'in_stock', 'developed'] as const;

function createSection(heading: SectionHeading, groups: readonly RollGroup[]): RollSection {
  return { ...heading, groups, rollCount: groups.reduce((sum, group) => sum + group.length, 0) };
}

function buildStageSections(groups: readonly RollGroup[]): RollSection[] {
  const groupsByStage = groupBy(groups, (group) => group[0].stage);
  return STAGE_ORDER.flatMap((key) => {
    const stageGroups = groupsByStage.get(key);
    return stageGroups ? createSection({ mode: 'stage', key }, stageGroups) : [];
  });
}

/** Sorts the sections alphabetically, with the one for an empty text last. */
function buildTextSections(
  groups: readonly RollGroup[],
  mode: 'storage' | 'brand',
  getText: (roll: Roll) => string,
): RollSection[] {
  return [...groupBy(groups, (group) => getText(group[0]).toUpperCase())]
    .sort(
      ([left], [right]) => Number(left === '') - Number(right === '') || compareText(left, right),
    )
    .map(([key, sectionGroups]) => createSection({ mode, key }, sectionGroups));
}

export function buildRollSections(
  groups: readonly RollGroup[],
  mode: Preferences['rollSectionMode'],
  stocksById: StocksById,
): RollSection[] {
  switch (mode) {
    case 'stage':
      return buildStageSections(groups);
    case 'brand':
      return buildTextSections(groups, mode, (roll) => getStock(stocksById, roll.stockId).brand);
    case 'storage':
      // A used roll keeps its storage note, but is no longer stored there.
      return buildStageSections(groups).flatMap((section) =>
        section.key === 'in_stock'
          ? buildTextSections(section.groups, mode, (roll) => roll.note)
          : section,
      );
  }
}
