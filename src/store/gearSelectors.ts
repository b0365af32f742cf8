import { sortGear } from '../domain/gear/gearList';
import { summarizeGear } from '../domain/gear/summarizeGear';
import type { Roll } from '../domain/rolls/roll';
import { groupBy, rankByFrequency } from '../utils/collections';
import { createAppSelector, selectGear, selectLoadedRolls, selectPreferences } from './selectors';
import type { RootState } from './types';

const NO_ROLLS: readonly Roll[] = [];

export const selectGearSummary = createAppSelector([selectGear], summarizeGear);

export const selectSortedGear = createAppSelector(
  [selectGear, (state) => selectPreferences(state).gearSortOrder],
  sortGear,
);

/** The values that the user has entered before, most frequent first. */
export const selectGearSuggestions = createAppSelector([selectGear], (gear) => ({
  channels: rankByFrequency(gear.map((item) => item.channel)),
  mounts: rankByFrequency(gear.map((item) => item.mount)),
}));

const selectLoadedRollsByCameraId = createAppSelector([selectLoadedRolls], (rolls) =>
  groupBy(rolls, (roll) => roll.cameraId),
);

export const selectRollsInCamera = (state: RootState, cameraId: string): readonly Roll[] =>
  selectLoadedRollsByCameraId(state).get(cameraId) ?? NO_ROLLS;
