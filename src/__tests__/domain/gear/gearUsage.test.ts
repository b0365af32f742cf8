import { buildGear, buildRollInCamera } from '../../../../test/builders';
import { findGearWithSameMount, getGearRolls } from '../../../domain/gear/gearUsage';

const camera = buildGear({ mount: 'Nikon F' });
const lens = buildGear({ type: 'lens', mount: 'nikon-f' });

describe('getGearRolls', () => {
  it('lists the last finished roll first', () => {
    const olderRoll = buildRollInCamera(camera, { stage: 'developed' });
    const newerRoll = buildRollInCamera(camera, {
      stage: 'finished',
      finishedAt: '2027-01-02T10:00:00.000Z',
    });

    expect(getGearRolls([olderRoll, newerRoll], camera.id).pastRolls).toEqual([
      newerRoll,
      olderRoll,
    ]);
  });

  it('finds the loaded roll of a lens', () => {
    const roll = buildRollInCamera(camera, { lensId: lens.id });

    expect(getGearRolls([roll, buildRollInCamera(camera)], lens.id)).toEqual({
      loadedRolls: [roll],
      pastRolls: [],
    });
  });
});

describe('findGearWithSameMount', () => {
  it('finds the lenses of a camera, ignoring case and punctuation', () => {
    const otherLens = buildGear({ type: 'lens', mount: 'Leica M' });

    expect(findGearWithSameMount(camera, [camera, lens, otherLens])).toEqual([lens]);
  });

  it('finds the cameras of a lens', () => {
    expect(findGearWithSameMount(lens, [camera, lens])).toEqual([camera]);
  });

  it('omits sold gear', () => {
    expect(findGearWithSameMount(camera, [{ ...lens, status: 'sold' }])).toEqual([]);
  });

  it('does not match two unknown mounts', () => {
    expect(findGearWithSameMount(buildGear(), [buildGear({ type: 'lens' })])).toEqual([]);
  });
});
