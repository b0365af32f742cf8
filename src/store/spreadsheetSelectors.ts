import { selectFrameCount, selectGear, selectRolls } from './selectors';
import type { RootState } from './types';

export type CsvExport = { kind: 'rolls' } | { kind: 'gear' } | { kind: 'frames'; rollId: string };

export function selectExportRecordCount(state: RootState, csvExport: CsvExport): number {
  switch (csvExport.kind) {
    case 'rolls':
      return selectRolls(state).length;
    case 'gear':
      return selectGear(state).length;
    case 'frames':
      return selectFrameCount(state, csvExport.rollId);
  }
}
