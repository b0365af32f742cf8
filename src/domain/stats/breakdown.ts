import { groupBy } from '../../utils/collections';
import { compareText } from '../../utils/text';

/** One for each chart color, except the grey of the last slice. */
const MAX_MAIN_SLICE_COUNT = 4;
/** Relative to the largest slice, so that many equal brands do not all count as small. */
const SMALL_SLICE_RATIO = 0.05;

export interface Slice<Key> {
  /** Null for the slice that merges the small ones. */
  key: Key | null;
  count: number;
  /** A whole percent of the total. */
  percent: number;
}

export interface Breakdown<Key> {
  totalCount: number;
  /** Largest first, ties in the order of their keys, and the merged slice last. */
  slices: Slice<Key>[];
}

interface KeyCount<Key> {
  key: Key;
  count: number;
}

function sumCounts(entries: readonly { count: number }[]): number {
  return entries.reduce((sum, { count }) => sum + count, 0);
}

function mergeSmallGroups<Key>(groups: KeyCount<Key>[]): KeyCount<Key | null>[] {
  const minCount = (groups[0]?.count ?? 0) * SMALL_SLICE_RATIO;
  const mainGroups = groups.slice(0, MAX_MAIN_SLICE_COUNT).filter(({ count }) => count >= minCount);
  const smallGroups = groups.slice(mainGroups.length);
  // Merging a single group would only hide its name.
  if (smallGroups.length <= 1) return groups;
  return [...mainGroups, { key: null, count: sumCounts(smallGroups) }];
}

/** Keys that differ only in case form one slice, with the spelling of the first of them. */
export function computeBreakdown<Key extends string>(
  entries: readonly KeyCount<Key>[],
): Breakdown<Key> {
  const totalCount = sumCounts(entries);
  const groups = [...groupBy(entries, ({ key }) => key.toLowerCase()).values()]
    .map((group) => ({ key: group[0].key, count: sumCounts(group) }))
    .sort((left, right) => right.count - left.count || compareText(left.key, right.key));
  const slices = mergeSmallGroups(groups).map(({ key, count }) => ({
    key,
    count,
    percent: Math.round((count * 100) / totalCount),
  }));
  return { totalCount, slices };
}
