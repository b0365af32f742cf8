import { getOptionalRecord } from '../collection';
import type { Gear } from '../gear/gear';

/** Throws a `RuleError` when the item with `lensId` was deleted or is no longer a lens. */
export function getLens(gear: readonly Gear[], lensId: string | null): Gear | null {
  const lenses = gear.filter(({ type }) => type === 'lens');
  return getOptionalRecord(lenses, lensId);
}
