import { addHours } from 'date-fns/addHours';

import { buildCustomStock, buildGear, buildRollInCamera, NOW } from '../../../test/builders';
import { buildBackup } from '../../../test/builders/backupFiles';
import { createTestStore } from '../../../test/createTestStore';
import { importBackup } from '../../store/backupThunks';
import { editCustomStock } from '../../store/customStockThunks';
import { logFrame } from '../../store/frameThunks';
import { editGear } from '../../store/gearThunks';
import { editRolls, finishRoll, setStorageNotes, undoRollStep } from '../../store/rollThunks';
import type { AppThunk } from '../../store/types';

const updatedAt = addHours(NOW, 1).toISOString();
const camera = buildGear({ updatedAt });
const stock = buildCustomStock({ updatedAt });
const roll = buildRollInCamera(camera, { updatedAt });
const records = { gear: [camera], customStocks: [stock], rolls: [roll] };

describe('a merge of a backup that was written while the clock was ahead', () => {
  it.each<[string, AppThunk<unknown>]>([
    ['roll edit', editRolls([roll.id], { ...roll, exposures: 24 })],
    ['storage note', setStorageNotes(new Map([[roll.id, 'Bag']]))],
    ['stage change', finishRoll(roll.id)],
    ['undo', undoRollStep(roll.id, 'loaded')],
    ['gear edit', editGear(camera.id, { ...camera, notes: 'New seals' })],
    ['frame', logFrame(roll.id)],
    ['custom stock edit', editCustomStock(stock.id, { ...stock, iso: 100 })],
  ])('keeps a later %s', async (_description, thunk) => {
    const { store } = await createTestStore(records);
    await store.dispatch(thunk);
    const editedCollection = store.getState().collection;

    await store.dispatch(importBackup(buildBackup(records), 'merge'));

    expect(store.getState().collection).toEqual(editedCollection);
  });
});
