import { screen } from '@testing-library/react-native';

import { buildGear, buildRoll, buildRollInCamera } from '../../../../test/builders';
import type { SeedRecords } from '../../../../test/database/seedDatabase';
import {
  enterText,
  openTab,
  pressButton,
  pressDialogButton,
  pressSheetButton,
  renderApp,
} from '../../../../test/renderApp';

const camera = buildGear({ modelId: 'nikon-fm2', mount: 'Nikon F', purchasePriceCents: 32_000 });
const soldCamera = buildGear({
  ...camera,
  status: 'sold',
  salePriceCents: 24_000,
  soldAt: '2026-09-15',
});

async function openCameraDetail(records: SeedRecords = {}): Promise<void> {
  await renderApp({ gear: [camera], ...records });
  await openTab('Gear');
  await pressButton(/^Nikon FM2/);
}

describe('the gear detail', () => {
  it('shows the specifications with the AI notice', async () => {
    await openCameraDetail();

    expect(screen.getByText(/^AI-generated content/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Introduced: 1982')).toBeOnTheScreen();
  });

  it('shows the result of a sale', async () => {
    await openCameraDetail({ gear: [soldCamera] });

    expect(screen.getByLabelText('Sold for: $240')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loss: $80')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time owned: 6 months')).toBeOnTheScreen();
  });

  it('opens a lens with the same mount, and returns to the camera', async () => {
    const lens = buildGear({ type: 'lens', name: '50mm f/1.4', mount: 'Nikon F' });
    await openCameraDetail({ gear: [camera, lens] });

    await pressButton(/^Nikon 50mm/);
    expect(screen.getByRole('heading', { name: 'Nikon 50mm f/1.4' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Nikon FM2' })).toBeOnTheScreen();
  });

  it('shows three past rolls, and the others on request', async () => {
    const rolls = Array.from({ length: 5 }, () =>
      buildRollInCamera(camera, { stage: 'developed' }),
    );
    await openCameraDetail({ rolls });
    expect(screen.getAllByText('Kodak Portra 400')).toHaveLength(3);

    await pressButton('Show all 5');

    expect(screen.getAllByText('Kodak Portra 400')).toHaveLength(5);
  });

  it('offers the film in stock for loading', async () => {
    await openCameraDetail({ rolls: [buildRoll()] });

    await pressButton('Load film');

    expect(screen.getByText('Kodak Portra 400')).toBeOnTheScreen();
  });
});

describe('marking gear sold', () => {
  it('shows the recovery rate as the price is typed', async () => {
    await openCameraDetail();

    await pressButton('Mark sold');
    await enterText('Sale price', '400');

    expect(screen.getByText('125%')).toBeOnTheScreen();
    expect(screen.getByText('A gain of $80')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openCameraDetail();
    await pressButton('Mark sold');
    await pressSheetButton('Mark sold');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Load film' })).toBeOnTheScreen();
  });

  it('restores the price and date when its reversal is undone', async () => {
    await openCameraDetail({ gear: [soldCamera] });
    await pressButton('Mark as owned again');
    expect(screen.queryByLabelText(/^Sold for/)).toBeNull();

    await pressButton('Undo');

    expect(screen.getByLabelText('Sold for: $240')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sold on: 15 Sep 2026')).toBeOnTheScreen();
  });

  it('is blocked until the loaded roll is moved', async () => {
    await openCameraDetail({
      gear: [camera, buildGear({ name: 'F3' })],
      rolls: [buildRollInCamera(camera)],
    });

    await pressButton('Mark sold');
    await pressDialogButton('Move roll');
    await pressButton('Move to Nikon F3');
    await pressButton('Mark sold');

    expect(screen.getByLabelText('Sale price')).toBeOnTheScreen();
  });
});

describe('deleting gear', () => {
  it('is blocked while the camera holds a roll', async () => {
    await openCameraDetail({ rolls: [buildRollInCamera(camera)] });

    await pressButton('Delete');

    expect(screen.getByText(/^Nikon FM2 holds Kodak Portra 400/)).toBeOnTheScreen();
  });

  it('returns to the list', async () => {
    await openCameraDetail();

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(screen.getByRole('heading', { name: 'No gear yet' })).toBeOnTheScreen();
  });

  it('keeps the name of the camera on its rolls', async () => {
    await openCameraDetail({ rolls: [buildRollInCamera(camera, { stage: 'finished' })] });

    await pressButton('Delete');
    await pressDialogButton('Delete');
    await openTab('Film');

    expect(screen.getByText(/· Nikon FM2$/)).toBeOnTheScreen();
  });
});
