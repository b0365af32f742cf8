import { screen } from '@testing-library/react-native';

import { buildCustomStock, buildGear, buildRoll } from '../../../../test/builders';
import { pressText, readRolls, searchFilmCatalog } from '../../../../test/filmSteps';
import { enterText, pressButton, pressDialogButton, renderApp } from '../../../../test/renderApp';

describe('catalog entry', () => {
  it('shows the description with the AI notice', async () => {
    await renderApp();
    await searchFilmCatalog('kodachrome');

    await pressButton('About Kodak Kodachrome 64');

    expect(screen.getAllByText(/Kodachrome.{40}/)).not.toHaveLength(0);
    expect(screen.getByText(/^AI-generated content/)).toBeOnTheScreen();
  });

  it('marks a discontinued stock', async () => {
    await renderApp();
    await searchFilmCatalog('400h');

    await pressButton('About Fujifilm Pro 400H');

    expect(screen.getByText('Discontinued')).toBeOnTheScreen();
  });

  it("counts the user's rolls of the stock", async () => {
    await renderApp({ rolls: [buildRoll(), buildRoll(), buildRoll({ stage: 'developed' })] });
    await searchFilmCatalog('portra');

    await pressButton('About Kodak Portra 400');

    expect(screen.getByLabelText('You have in stock: 2 rolls')).toBeOnTheScreen();
    expect(screen.getByLabelText('You have shot: 1 roll')).toBeOnTheScreen();
  });
});

describe('custom stock', () => {
  const stock = buildCustomStock();
  const roll = buildRoll({ stockId: stock.id, stockSource: 'custom' });

  it('is created from a search without results', async () => {
    const services = await renderApp();
    await searchFilmCatalog('Washi S');

    await pressButton('Add “Washi S” as a custom stock');
    await pressButton('Save and continue');
    await pressButton('Add 1 roll');

    expect(screen.getByText('Washi S')).toBeOnTheScreen();
    expect(await readRolls(services)).toMatchObject([{ stockSource: 'custom' }]);
  });

  it('requires a name', async () => {
    await renderApp();
    await pressButton('Add film');
    await pressButton('Custom stock');

    await pressButton('Save and continue');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  it('shows an edited name on its rolls', async () => {
    await renderApp({ customStocks: [stock], rolls: [roll] });
    await pressText('Svema Foto 64');
    await pressButton('About this film');
    await pressButton('Edit');

    await enterText('Name', 'FN 64');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'FN 64' })).toBeOnTheScreen();
  });

  it('can be deleted while no roll uses it', async () => {
    const services = await renderApp({ customStocks: [stock] });
    await pressButton('Add film');
    await pressButton('About Svema Foto 64');

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect((await services.database.readCollection()).customStocks).toEqual([]);
  });

  it('passes through every stage', async () => {
    const services = await renderApp({ customStocks: [stock], rolls: [roll], gear: [buildGear()] });

    await pressButton('Load Svema Foto 64');
    await pressButton('Load into Nikon FM2');
    await pressButton('Finish Svema Foto 64');
    await pressButton('Develop Svema Foto 64');
    await pressButton('Mark developed');

    expect(await readRolls(services)).toMatchObject([{ stage: 'developed' }]);
  });
});
