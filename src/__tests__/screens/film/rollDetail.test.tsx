import { screen } from '@testing-library/react-native';

import { buildFrames, buildGear, buildRoll, buildRollInCamera } from '../../../../test/builders';
import type { SeedRecords } from '../../../../test/database/seedDatabase';
import { pressText, readRolls } from '../../../../test/filmSteps';
import { enterText, pressButton, pressDialogButton, renderApp } from '../../../../test/renderApp';

const camera = buildGear();
const otherCamera = buildGear({ name: 'F3' });
const loadedRoll = buildRollInCamera(camera);

async function openRollDetail(records: SeedRecords) {
  const services = await renderApp({ gear: [camera], rolls: [loadedRoll], ...records });
  await pressText('Kodak Portra 400');
  return services;
}

describe('roll detail', () => {
  it.each([
    ['Edit one', ['Attic', '']],
    ['Edit all 2', ['Attic', 'Attic']],
  ])('applies "%s" to a group', async (choice, expectedNotes) => {
    const services = await openRollDetail({ rolls: [buildRoll(), buildRoll()] });

    await pressButton('Edit');
    await pressDialogButton(choice);
    await enterText('Storage note', 'Attic');
    await pressButton('Save');

    expect((await readRolls(services)).map((roll) => roll.note)).toEqual(expectedNotes);
  });

  it.each([
    ['Delete one', 2],
    ['Delete all 3', 0],
  ])('applies "%s" to a group', async (choice, expectedCount) => {
    await openRollDetail({ rolls: [buildRoll(), buildRoll(), buildRoll()] });

    await pressButton('Delete');
    await pressDialogButton(choice);

    expect(screen.getByLabelText(`Rolls in stock: ${expectedCount}`)).toBeOnTheScreen();
  });

  it('moves a loaded roll to another camera', async () => {
    const services = await openRollDetail({ gear: [camera, otherCamera] });

    await pressButton('Move to another camera');
    await pressButton('Move to Nikon F3');

    expect(await readRolls(services)).toMatchObject([
      { cameraId: otherCamera.id, loadedAt: loadedRoll.loadedAt },
    ]);
  });
});

describe('Undo last step', () => {
  it('reverts at once when no input is lost', async () => {
    const services = await openRollDetail({});

    await pressButton('Undo last step');

    expect(await readRolls(services)).toMatchObject([{ stage: 'in_stock' }]);
  });

  it('keeps the development cost when the confirmation is declined', async () => {
    const services = await openRollDetail({
      rolls: [buildRoll({ stage: 'developed', devCostCents: 3000 })],
    });

    await pressButton('Undo last step');
    await pressDialogButton('Cancel');

    expect(await readRolls(services)).toMatchObject([{ devCostCents: 3000 }]);
  });

  it('deletes the logged frames after confirmation', async () => {
    const services = await openRollDetail({ frames: buildFrames(loadedRoll, 2) });

    await pressButton('Undo last step');
    await pressDialogButton('Undo step');

    expect(await services.database.readFrames()).toEqual([]);
  });

  it('asks for another camera when the original one is sold', async () => {
    const services = await openRollDetail({
      gear: [{ ...camera, status: 'sold' }, otherCamera],
      rolls: [buildRollInCamera(camera, { stage: 'finished' })],
    });

    await pressButton('Undo last step');
    await pressButton('Move to Nikon F3');

    expect(await readRolls(services)).toMatchObject([
      { stage: 'loaded', cameraId: otherCamera.id },
    ]);
  });
});

describe('frame log', () => {
  it('shows no progress before the first frame', async () => {
    await openRollDetail({});

    expect(screen.queryByText(/0\/36|0 of 36/)).not.toBeOnTheScreen();
  });

  it('shows the progress on the card after one tap', async () => {
    await openRollDetail({ frames: buildFrames(loadedRoll, 11) });

    await pressButton('Log frame 12');
    await pressButton('Back');

    expect(screen.getByText('Loaded · 12/36')).toBeOnTheScreen();
  });

  it('offers Mark finished with the last frame', async () => {
    await openRollDetail({ frames: buildFrames(loadedRoll, 35) });
    await pressButton('Log frame 36');
    await pressButton('Back');

    await pressButton('Mark finished');

    expect(screen.getByText('Portra 400 finished')).toBeOnTheScreen();
  });

  it('edits a frame of a finished roll', async () => {
    const roll = buildRoll({ stage: 'finished' });
    await openRollDetail({ rolls: [roll], frames: buildFrames(roll, 1) });
    await pressText('Frame log');
    await pressText('Frame 1');

    await pressButton('f/8');
    await pressButton('1/250');
    await pressButton('Save');

    expect(screen.getByText('f/8 · 1/250')).toBeOnTheScreen();
  });

  it('deletes a frame after confirmation', async () => {
    const services = await openRollDetail({ frames: buildFrames(loadedRoll, 2) });
    await pressText('Frame log');
    await pressText('Frame 2');

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await services.database.readFrames()).toHaveLength(1);
  });

  it('loads the frames on Retry after a failed read', async () => {
    const services = await openRollDetail({ frames: buildFrames(loadedRoll, 1) });
    services.database.shouldFail = (sql) => sql.includes('FROM frames');
    await pressText('Frame log');

    services.database.clearFailures();
    await pressButton('Retry');

    expect(screen.getByText('Frame 1')).toBeOnTheScreen();
  });
});
