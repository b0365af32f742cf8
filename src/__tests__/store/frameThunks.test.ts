import { buildFrames, buildGear, buildRollInCamera, NOW } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import type { Frame } from '../../domain/frames/frame';
import { deleteFrame, editFrame, logFrame } from '../../store/frameThunks';
import { deleteRolls, finishRoll } from '../../store/rollThunks';
import { selectRolls } from '../../store/selectors';

const camera = buildGear();
const lens = buildGear({ type: 'lens' });
const roll = buildRollInCamera(camera, { exposures: 3, lensId: lens.id });

function createStoreWithFrames(frames: Frame[]) {
  return createTestStore({ gear: [camera, lens], rolls: [roll], frames });
}

describe('frame thunks', () => {
  it("logs the first frame with the time and the roll's lens", async () => {
    const { store } = await createStoreWithFrames([]);

    const frames = await store.dispatch(logFrame(roll.id));

    expect(frames).toMatchObject([
      { frameNumber: 1, capturedAt: NOW.toISOString(), lensId: lens.id },
    ]);
  });

  it('copies the settings of the previous frame, but not its note', async () => {
    const { store } = await createStoreWithFrames(
      buildFrames(roll, 1, { fNumber: 8, exposureSeconds: 0.004, note: 'Harbor' }),
    );

    const frames = await store.dispatch(logFrame(roll.id));

    expect(frames[1]).toMatchObject({ fNumber: 8, exposureSeconds: 0.004, note: '' });
  });

  it("updates the roll's updatedAt", async () => {
    const { store } = await createStoreWithFrames([]);

    await store.dispatch(logFrame(roll.id));

    expect(selectRolls(store.getState())).toMatchObject([{ updatedAt: NOW.toISOString() }]);
  });

  it('refuses a frame past the last exposure', async () => {
    const { store } = await createStoreWithFrames(buildFrames(roll, 3));

    await expect(store.dispatch(logFrame(roll.id))).rejects.toMatchObject({ code: 'rollFull' });
  });

  it('refuses a frame on a finished roll', async () => {
    const { store } = await createStoreWithFrames([]);
    await store.dispatch(finishRoll(roll.id));

    await expect(store.dispatch(logFrame(roll.id))).rejects.toMatchObject({ code: 'stageChanged' });
  });

  it.each([
    ['of a deleted frame', 2, null],
    ['with a deleted lens', 1, 'deleted-lens'],
    ['with an item that is not a lens', 1, camera.id],
  ])('refuses an edit %s', async (_description, frameNumber, lensId) => {
    const { store } = await createStoreWithFrames(buildFrames(roll, 1));
    const edit = { fNumber: 8, exposureSeconds: null, lensId, note: 'Harbor' };

    await expect(store.dispatch(editFrame(roll.id, frameNumber, edit))).rejects.toMatchObject({
      code: 'recordMissing',
    });
  });

  it('renumbers the frames after a deleted one', async () => {
    const notedFrames = buildFrames(roll, 3).map((frame) => ({
      ...frame,
      note: `Shot ${frame.frameNumber}`,
    }));
    const { store, services } = await createStoreWithFrames(notedFrames);

    await store.dispatch(deleteFrame(roll.id, 2));

    expect(await services.database.readFrames()).toMatchObject([
      { frameNumber: 1, note: 'Shot 1' },
      { frameNumber: 2, note: 'Shot 3' },
    ]);
  });

  it('deletes the frames with their roll', async () => {
    const { store, services } = await createStoreWithFrames(buildFrames(roll, 2));

    await store.dispatch(deleteRolls([roll.id]));

    expect(await services.database.readFrames()).toEqual([]);
  });
});
