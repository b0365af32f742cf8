import { compareAscending, groupBy } from '../../utils/collections';
import { buildSearchText, filterByQuery } from '../../utils/search';
import { compareText } from '../../utils/text';
import { getFilmFormatOfCamera } from '../formats';
import type { Preferences } from '../settings/preferences';
import { getGearName, type Gear } from './gear';
import type { GearType } from './gearType';
import { getModelSearchText } from './modelSearch';

export const GEAR_STATUS_FILTERS = ['all', 'owned', 'sold'] as const;
type GearStatusFilter = (typeof GEAR_STATUS_FILTERS)[number];
type GearSortOrder = Preferences['gearSortOrder'];

export interface GearFilter {
  query: string;
  status: GearStatusFilter;
}

type GearComparator = (left: Gear, right: Gear) => number;

const COMPARATOR_BY_SORT_ORDER: Record<GearSortOrder, GearComparator> = {
  newest: (left, right) => compareAscending(right.purchasedAt ?? '', left.purchasedAt ?? ''),
  name: (left, right) => compareText(getGearName(left), getGearName(right)),
  price: (left, right) => (right.purchasePriceCents ?? -1) - (left.purchasePriceCents ?? -1),
};

/** Owned gear precedes sold gear. An unknown date or price sorts last; a tie, last added first. */
export function sortGear(gear: readonly Gear[], sortOrder: GearSortOrder): Gear[] {
  const compareItems = COMPARATOR_BY_SORT_ORDER[sortOrder];
  return [...gear].sort(
    (left, right) =>
      Number(left.status === 'sold') - Number(right.status === 'sold') ||
      compareItems(left, right) ||
      compareAscending(right.createdAt, left.createdAt),
  );
}

// Records are immutable, so each one's text is normalized once, not on every keystroke.
const searchTextCache = new WeakMap<Gear, string>();

function getGearSearchText(gear: Gear): string {
  let searchText = searchTextCache.get(gear);
  if (searchText === undefined) {
    const { format, mount, serialNumber, channel, modelId } = gear;
    const filmFormat = format && getFilmFormatOfCamera(format);
    const fields = [getGearName(gear), format, filmFormat, mount, serialNumber, channel];
    searchText = `${buildSearchText(fields)}|${getModelSearchText(modelId)}`;
    searchTextCache.set(gear, searchText);
  }
  return searchText;
}

/** Groups the items that match `filter` by type, in the order of `gear`. */
export function groupMatchingGear(
  gear: readonly Gear[],
  { query, status }: GearFilter,
): ReadonlyMap<GearType, readonly Gear[]> {
  const candidates = gear.filter((item) => status === 'all' || item.status === status);
  return groupBy(filterByQuery(candidates, query, getGearSearchText), (item) => item.type);
}
