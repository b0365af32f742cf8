import { compareAscending, groupBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { compareText } from '../../utils/text';
import type { Preferences } from '../settings/preferences';
import { getStock, type StocksById } from '../stocks/stock';
import type { RollGroup } from './groupRolls';
import type { Roll } from './roll';

const LATEST_DATE = '9999-12-31';

/** A stable sort that compares distinct keys only; thousands of cards have few of them. */
function sortByKey<Key>(
  groups: readonly RollGroup[],
  getKey: (roll: Roll) => Key,
  compareKeys: (left: Key, right: Key) => number,
): RollGroup[] {
  const groupsByKey = groupBy(groups, (group) => getKey(group[0]));
  const sortedGroups: RollGroup[] = [];
  for (const key of [...groupsByKey.keys()].sort(compareKeys)) {
    groupsByKey.get(key)?.forEach((group) => sortedGroups.push(group));
  }
  return sortedGroups;
}

const getLatestStepTime = memoizeByIdentity((roll: Roll) =>
  Date.parse(roll.developedAt ?? roll.finishedAt ?? roll.loadedAt ?? roll.createdAt),
);

function sortByLatestStep(groups: readonly RollGroup[]): RollGroup[] {
  return groups
    .map((group) => ({ group, time: getLatestStepTime(group[0]) }))
    .sort((left, right) => right.time - left.time)
    .map(({ group }) => group);
}

/** Expiry orders only film in stock. Used rolls follow it, as does film without an expiry. */
function getExpiryKey(roll: Roll): string {
  return roll.stage === 'in_stock' && roll.expiry !== null ? roll.expiry : LATEST_DATE;
}

/** Sorts by `sortOrder`; ties have the latest step first. */
export function sortRollGroups(
  groups: readonly RollGroup[],
  sortOrder: Preferences['rollSortOrder'],
  stocksById: StocksById,
): RollGroup[] {
  const newestFirst = sortByLatestStep(groups);
  switch (sortOrder) {
    case 'newest':
      return newestFirst;
    case 'expiry':
      return sortByKey(newestFirst, getExpiryKey, compareAscending);
    case 'name':
      return sortByKey(newestFirst, (roll) => getStock(stocksById, roll.stockId).name, compareText);
    case 'iso':
      return sortByKey(
        newestFirst,
        (roll) => getStock(stocksById, roll.stockId).iso ?? Infinity,
        (left, right) => left - right,
      );
  }
}
