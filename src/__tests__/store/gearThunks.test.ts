import { buildFrames, buildGear, buildRollInCamera, NOW, TODAY } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { BLANK_GEAR_FIELDS } from '../../domain/gear/gearForms';
import { getLensFields } from '../../domain/rolls/stageTransitions';
import { addGear, deleteGear, editGear, revertGearSale, sellGear } from '../../store/gearThunks';
import { moveRoll } from '../../store/rollThunks';
import { selectGear, selectRolls } from '../../store/selectors';

const camera = buildGear();
const lens = buildGear({ type: 'lens', name: '50mm f/1.4' });
const loadedRoll = buildRollInCamera(camera, getLensFields(lens));
const pastRoll = buildRollInCamera(camera, { stage: 'developed', ...getLensFields(lens) });
const sale = { salePriceCents: 25_000, soldAt: TODAY };

describe('saving gear', () => {
  it('stores a new item under the returned id', async () => {
    const { store, services } = await createTestStore();

    const gearId = await store.dispatch(addGear({ ...BLANK_GEAR_FIELDS, name: 'Zenit E' }));

    expect((await services.database.readCollection()).gear).toMatchObject([
      { id: gearId, name: 'Zenit E' },
    ]);
  });

  it('refuses a sale before the purchase', async () => {
    const { store } = await createTestStore({ gear: [camera] });

    const result = store.dispatch(sellGear(camera.id, { ...sale, soldAt: '2026-02-28' }));

    await expect(result).rejects.toThrow('soldAt 2026-02-28');
  });

  it('clears the price and date of a reverted sale', async () => {
    const { store } = await createTestStore({ gear: [{ ...camera, status: 'sold', ...sale }] });

    await store.dispatch(revertGearSale(camera.id));

    expect(selectGear(store.getState())).toEqual([{ ...camera, updatedAt: NOW.toISOString() }]);
  });
});

describe('a camera that holds a roll', () => {
  const spareCamera = buildGear({ name: 'F3' });
  const records = { gear: [camera, spareCamera, lens], rolls: [loadedRoll] };

  it.each([
    ['sold', sellGear(camera.id, sale)],
    ['deleted', deleteGear(camera.id)],
    ['sold by an edit', editGear(camera.id, { ...camera, status: 'sold', ...sale })],
    ['changed to another type', editGear(camera.id, { ...camera, type: 'lens', format: null })],
  ])('cannot be %s', async (_description, thunk) => {
    const { store } = await createTestStore(records);

    await expect(store.dispatch(thunk)).rejects.toMatchObject({ code: 'cameraHoldsRoll' });
  });

  it('can be sold after the roll is moved', async () => {
    const { store } = await createTestStore(records);

    await store.dispatch(moveRoll(loadedRoll.id, spareCamera.id));
    await store.dispatch(sellGear(camera.id, sale));

    expect(selectGear(store.getState())).toContainEqual(
      expect.objectContaining({ id: camera.id, status: 'sold', ...sale }),
    );
  });

  it('does not block the deletion of its lens', async () => {
    const { store } = await createTestStore(records);

    await store.dispatch(deleteGear(lens.id));

    expect(selectRolls(store.getState())).toEqual([{ ...loadedRoll, lensId: null }]);
  });
});

describe('the history of changed gear', () => {
  const records = {
    gear: [camera, lens],
    rolls: [pastRoll],
    frames: buildFrames(pastRoll, 2, { lensId: lens.id }),
  };
  const changeLensType = editGear(lens.id, { ...lens, type: 'accessory' });

  it.each([
    ['deleting the camera', deleteGear(camera.id), { cameraId: null }],
    ['deleting the lens', deleteGear(lens.id), { lensId: null }],
    [
      'renaming the camera',
      editGear(camera.id, { ...camera, name: 'FM2n' }),
      { cameraName: 'Nikon FM2n' },
    ],
    [
      'renaming the lens',
      editGear(lens.id, { ...lens, brand: 'Nikkor' }),
      { lensName: 'Nikkor 50mm f/1.4' },
    ],
    [
      "changing the camera's type",
      editGear(camera.id, { ...camera, type: 'lens', format: null }),
      { cameraId: null },
    ],
    ["changing the lens's type", changeLensType, { lensId: null }],
    ['selling the camera', sellGear(camera.id, sale), {}],
  ])(
    'keeps the other fields of a roll, updatedAt included, after %s',
    async (_description, thunk, expectedChanges) => {
      const { store, services } = await createTestStore(records);

      await store.dispatch(thunk);

      const expectedRolls = [{ ...pastRoll, ...expectedChanges }];
      expect(selectRolls(store.getState())).toEqual(expectedRolls);
      expect((await services.database.readCollection()).rolls).toEqual(expectedRolls);
    },
  );

  it.each([
    ['deleted', deleteGear(lens.id)],
    ['changed to another type', changeLensType],
  ])('clears a lens from its frames when it is %s', async (_description, thunk) => {
    const { store, services } = await createTestStore(records);

    await store.dispatch(thunk);

    expect(await services.database.readFrames()).toEqual(buildFrames(pastRoll, 2));
  });

  it('keeps the frames of other lenses when a lens changes type', async () => {
    const otherLens = buildGear({ type: 'lens', name: '28mm f/2.8' });
    const frames = buildFrames(pastRoll, 2).map((frame, index) => ({
      ...frame,
      lensId: index === 0 ? lens.id : otherLens.id,
    }));
    const { store, services } = await createTestStore({
      ...records,
      gear: [camera, lens, otherLens],
      frames,
    });

    await store.dispatch(changeLensType);

    expect(await services.database.readFrames()).toMatchObject([
      { lensId: null },
      { lensId: otherLens.id },
    ]);
  });
});
