import { groupBy } from '../../utils/collections';
import { compareText } from '../../utils/text';
import type { Preferences } from '../settings/preferences';
import { getStock, type StocksById } from '../stocks/stock';
import type { RollGroup } from './groupRolls';
import type { Roll, RollStage } from './roll';

export interface RollSection {
  /** A stage, or a storage note or brand in upper case; empty for rolls without one. */
  key: string;
  rollCount: number;
  groups: readonly RollGroup[];
}

/** The rolls that wait for an action come first. */
const STAGE_ORDER: readonly string[] = [
  'loaded',
  'finished',
  'in_stock',
  'developed',
] satisfies RollStage[];

function compareStageKeys(left: string, right: string): number {
  return STAGE_ORDER.indexOf(left) - STAGE_ORDER.indexOf(right);
}

/** Alphabetical, with the empty key last. */
function compareTextKeys(left: string, right: string): number {
  return Number(left === '') - Number(right === '') || compareText(left, right);
}

export function buildRollSections(
  groups: readonly RollGroup[],
  sectionMode: Preferences['rollSectionMode'],
  stocksById: StocksById,
): RollSection[] {
  function getSectionKey(roll: Roll): string {
    if (sectionMode === 'stage') return roll.stage;
    const text = sectionMode === 'storage' ? roll.note : getStock(stocksById, roll.stockId).brand;
    return text.toUpperCase();
  }

  const compareKeys = sectionMode === 'stage' ? compareStageKeys : compareTextKeys;
  return [...groupBy(groups, (group) => getSectionKey(group[0]))]
    .map(([key, sectionGroups]) => ({
      key,
      rollCount: sectionGroups.reduce((sum, group) => sum + group.length, 0),
      groups: sectionGroups,
    }))
    .sort((left, right) => compareKeys(left.key, right.key));
}
