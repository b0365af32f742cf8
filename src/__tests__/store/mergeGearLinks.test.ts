import { buildFrames, buildGear, buildRollInCamera, NOW } from '../../../test/builders';
import { buildBackup } from '../../../test/builders/backupFiles';
import { createTestStore } from '../../../test/createTestStore';
import type { SeedRecords } from '../../../test/database/seedDatabase';
import type { Gear } from '../../domain/gear/gear';
import { importBackup } from '../../store/backupThunks';

const camera = buildGear();
const lens = buildGear({ type: 'lens' });
const roll = buildRollInCamera(camera, { stage: 'finished' });
const rollRecords = {
  gear: [camera, lens],
  rolls: [roll],
  frames: buildFrames(roll, 2, { lensId: lens.id }),
};

describe.each(['local', 'backup'])('a merge of a %s roll with newer gear', (rollSide) => {
  async function mergeEditedGear(editedGear: Gear) {
    const gearRecords: SeedRecords = { gear: [{ ...editedGear, updatedAt: NOW.toISOString() }] };
    const [localRecords, backupRecords] =
      rollSide === 'local' ? [rollRecords, gearRecords] : [gearRecords, rollRecords];
    const { store, services } = await createTestStore(localRecords);
    await store.dispatch(importBackup(buildBackup(backupRecords), 'merge'));
    return { ...store.getState().collection, frames: await services.database.readFrames() };
  }

  it('gives the roll the new name of its camera', async () => {
    const { rolls } = await mergeEditedGear({ ...camera, name: 'F3' });

    expect(rolls).toEqual([{ ...roll, cameraName: 'Nikon F3' }]);
  });

  it('unlinks the roll from a camera that became an accessory', async () => {
    const { rolls } = await mergeEditedGear({ ...camera, type: 'accessory', format: null });

    expect(rolls).toEqual([{ ...roll, cameraId: null }]);
  });

  it('unlinks the frames from a lens that became an accessory', async () => {
    const { frames } = await mergeEditedGear({ ...lens, type: 'accessory' });

    expect(frames).toEqual(buildFrames(roll, 2));
  });
});
