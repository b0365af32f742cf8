import { screen } from '@testing-library/react-native';

import { buildGear, buildRoll, buildRollInCamera, TODAY } from '../../../../test/builders';
import type { SeedRecords } from '../../../../test/database/seedDatabase';
import type { FakeServices } from '../../../../test/fakes/createFakeServices';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test/renderApp';
import type { Gear } from '../../../domain/gear/gear';

async function openAddForm(records?: SeedRecords): Promise<FakeServices> {
  const services = await renderApp(records);
  await openTab('Gear');
  await pressButton('Add gear');
  return services;
}

async function openEditForm(records: SeedRecords): Promise<FakeServices> {
  const services = await renderApp(records);
  await openTab('Gear');
  await pressButton(/^Nikon FM2/);
  await pressButton('Edit');
  return services;
}

async function chooseLeicaModel(): Promise<void> {
  await pressButton(/^Choose from the catalog/);
  await enterText('Brand or model', 'leica m6');
  await pressButton('Leica M6');
}

async function submitAndReadGear({ database }: FakeServices): Promise<Gear | undefined> {
  await pressButton('Save');
  return (await database.readCollection()).gear.at(-1);
}

describe('the gear form', () => {
  it('fills editable fields from a catalog model', async () => {
    const services = await openAddForm();

    await chooseLeicaModel();
    await enterText('Name', 'M6 Titanium');

    expect(await submitAndReadGear(services)).toMatchObject({
      modelId: 'leica-m6',
      brand: 'Leica',
      name: 'M6 Titanium',
      format: '135',
      mount: 'Leica M',
    });
  });

  it('drops the catalog model when the type changes', async () => {
    const services = await openAddForm();

    await chooseLeicaModel();
    await pressByRole('radio', 'Lens');

    expect(await submitAndReadGear(services)).toMatchObject({ type: 'lens', modelId: null });
  });

  it('takes a search without results as the name', async () => {
    await openAddForm();

    await pressButton(/^Choose from the catalog/);
    await enterText('Brand or model', 'Zorki 4');
    await pressButton('Enter it yourself');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zorki 4');
  });

  it('suggests a channel entered before', async () => {
    await openAddForm({ gear: [buildGear({ channel: 'Camera fair' })] });

    await pressButton('Camera fair');

    expect(screen.getByLabelText('Bought from')).toHaveDisplayValue('Camera fair');
  });

  it('adds an item that is already sold', async () => {
    const services = await openAddForm();

    await enterText('Name', 'Zenit E');
    await pressByRole('radio', 'Sold');
    await enterText('Sale price', '12,5');

    expect(await submitAndReadGear(services)).toMatchObject({
      status: 'sold',
      salePriceCents: 1_250,
      soldAt: TODAY,
    });
  });

  it('ignores an invalid sale price once the item is owned again', async () => {
    const services = await openAddForm();

    await enterText('Name', 'Zenit E');
    await pressByRole('radio', 'Sold');
    await enterText('Sale price', '1.2.3');
    await pressByRole('radio', 'Owned');

    expect(await submitAndReadGear(services)).toMatchObject({ status: 'owned' });
  });

  it('shows an error for a sale before the purchase', async () => {
    await openEditForm({ gear: [buildGear({ purchasedAt: '2027-01-10' })] });

    await pressByRole('radio', 'Sold');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The sale cannot be before the purchase.');
  });

  it('keeps its input when the save fails', async () => {
    const services = await openAddForm();
    services.database.failWrites();

    await enterText('Name', 'Zenit E');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zenit E');
  });

  it('refuses to sell a camera that holds a roll, and offers to move it', async () => {
    const camera = buildGear();
    const services = await openEditForm({ gear: [camera], rolls: [buildRollInCamera(camera)] });

    await pressByRole('radio', 'Sold');

    expect(await submitAndReadGear(services)).toEqual(camera);
    expect(screen.getByRole('button', { name: 'Move roll' })).toBeOnTheScreen();
  });

  it('returns a new camera to the screen that loads a roll', async () => {
    await renderApp({ gear: [buildGear()], rolls: [buildRoll()] });
    await pressButton('Load Kodak Portra 400');
    await pressButton(/^Add (a )?camera/);

    await enterText('Name', 'Zenit E');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: /^Zenit E/ })).toBeChecked();
  });
});
