import {
  buildCustomStock,
  buildFrames,
  buildGear,
  buildPurchase,
  buildRoll,
  TODAY,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { MAX_ROLL_COUNT } from '../../domain/limits';
import type { Roll } from '../../domain/rolls/roll';
import {
  editRollFormSchema,
  getEditRollFormValues,
  type RollEdit,
} from '../../domain/rolls/rollForms';
import { deleteCustomStock } from '../../store/customStockThunks';
import { addRolls, developRolls, editRolls, loadRoll } from '../../store/rollThunks';
import { selectRolls } from '../../store/selectors';

function editRoll(roll: Roll, changes: Partial<RollEdit>) {
  return editRolls([roll.id], {
    ...editRollFormSchema.parse(getEditRollFormValues(roll)),
    ...changes,
  });
}

describe('roll thunks', () => {
  it('refuses to exceed the roll limit', async () => {
    const { store } = await createTestStore({ rolls: [buildRoll()] });

    await expect(
      store.dispatch(addRolls(buildPurchase({ quantity: MAX_ROLL_COUNT }))),
    ).rejects.toMatchObject({ code: 'tooManyRolls' });
  });

  it('refuses a roll of an unknown stock', async () => {
    const { store } = await createTestStore();

    await expect(
      store.dispatch(addRolls(buildPurchase({ stockId: 'unknown' }))),
    ).rejects.toMatchObject({ code: 'recordMissing' });
  });

  it('refuses a load with an item that is not a lens', async () => {
    const [camera, roll] = [buildGear(), buildRoll()];
    const { store } = await createTestStore({ gear: [camera], rolls: [roll] });
    const request = { cameraId: camera.id, exposures: 36, exposureIndex: null, date: TODAY };

    await expect(
      store.dispatch(loadRoll(roll.id, { ...request, lensId: camera.id })),
    ).rejects.toMatchObject({ code: 'recordMissing' });
  });

  it('develops none of the rolls when one is not finished', async () => {
    const rolls = [buildRoll({ stage: 'finished' }), buildRoll()];
    const { store } = await createTestStore({ rolls });
    const development = { lab: null, devCostCents: null, devNote: null, date: '2027-01-09' };

    await expect(
      store.dispatch(
        developRolls(
          rolls.map((roll) => roll.id),
          development,
        ),
      ),
    ).rejects.toThrow('expected "finished"');

    expect(selectRolls(store.getState())).toEqual(rolls);
  });

  it('keeps the name of a deleted lens through an edit', async () => {
    const roll = buildRoll({ stage: 'finished', lensName: 'Nikon 50mm' });
    const { store } = await createTestStore({ rolls: [roll] });

    await store.dispatch(editRoll(roll, { note: 'Binder' }));

    expect(selectRolls(store.getState())).toMatchObject([
      { note: 'Binder', lensName: 'Nikon 50mm' },
    ]);
  });

  it('keeps the frames through an edit', async () => {
    const roll = buildRoll({ stage: 'finished' });
    const frames = buildFrames(roll, 3);
    const { store, services } = await createTestStore({ rolls: [roll], frames });

    await store.dispatch(editRoll(roll, { note: 'Binder' }));

    expect(await services.database.readFrames()).toEqual(frames);
  });

  it('refuses fewer exposures than logged frames', async () => {
    const roll = buildRoll({ stage: 'finished' });
    const { store } = await createTestStore({ rolls: [roll], frames: buildFrames(roll, 3) });

    await expect(store.dispatch(editRoll(roll, { exposures: 2 }))).rejects.toMatchObject({
      code: 'exposuresBelowFrames',
    });
  });

  it('refuses to delete a custom stock that a roll uses', async () => {
    const stock = buildCustomStock();
    const { store } = await createTestStore({
      customStocks: [stock],
      rolls: [buildRoll({ stockId: stock.id, stockSource: 'custom' })],
    });

    await expect(store.dispatch(deleteCustomStock(stock.id))).rejects.toMatchObject({
      code: 'stockInUse',
    });
  });
});
