import { buildCustomStock, buildFrames, buildRoll } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { parseCsv } from '../../../test/parseCsv';
import { buildReviewRows, type StockChoices } from '../../domain/spreadsheet/importReview';
import { getFilmKey } from '../../domain/spreadsheet/stocks/customStockNames';
import { i18n } from '../../i18n';
import { getExportLabels } from '../../i18n/exportLabels';
import { commitChanges } from '../../store/commitChanges';
import { openStore } from '../../store/openStore';
import { setStorageNotes } from '../../store/rollThunks';
import { selectCustomStocks, selectRolls, selectStocksById } from '../../store/selectors';
import { createCsvFile, importRows, undoImport } from '../../store/spreadsheetThunks';
import type { AppStore } from '../../store/types';

function reviewCsv(store: AppStore, text: string, choices: StockChoices = {}) {
  const state = store.getState();
  return buildReviewRows(parseCsv(text).rows, choices, state.collection, selectStocksById(state));
}

function importCsv(store: AppStore, text: string, choices?: StockChoices) {
  return store.dispatch(importRows(reviewCsv(store, text, choices)));
}

describe('importRows', () => {
  it('stores one roll per unit, past the limit of the form', async () => {
    const { store, services } = await createTestStore();

    await importCsv(store, 'Film,Qty\nHP5,150');

    expect(selectRolls((await openStore(services)).getState())).toHaveLength(150);
  });

  it('creates one custom stock for the spellings of one film', async () => {
    const { store } = await createTestStore();

    await importCsv(store, 'Brand,Film,ISO\n,Fuji Sensia,100\nFUJIFILM,sensia 100,');

    expect(selectCustomStocks(store.getState())).toMatchObject([
      { brand: 'Fujifilm', model: 'Sensia', iso: 100 },
    ]);
  });

  it('creates a custom stock for each speed of one name', async () => {
    const { store } = await createTestStore();

    await importCsv(store, 'Film,ISO\nSensia,100\nSensia,400');

    expect(selectCustomStocks(store.getState())).toMatchObject([{ iso: 100 }, { iso: 400 }]);
  });

  it('reuses an existing custom stock by name', async () => {
    const stock = buildCustomStock({ brand: 'Svema', model: 'Foto 64' });
    const { store } = await createTestStore({ customStocks: [stock] });

    await importCsv(store, 'Film\nsvema FOTO-64');

    expect(selectRolls(store.getState())).toMatchObject([{ stockId: stock.id }]);
  });

  it('applies a changed match, with its first format, to every row of that name', async () => {
    const { store } = await createTestStore();
    const filmKey = getFilmKey({ brand: '', model: 'Minis', iso: null });

    await importCsv(store, 'Film\nMinis\nminis', {
      [filmKey]: { stockId: 'fujifilm-instax-mini' },
    });

    const expectedRoll = { stockId: 'fujifilm-instax-mini', format: 'instax' };
    expect(selectRolls(store.getState())).toMatchObject([expectedRoll, expectedRoll]);
  });

  it('adds nothing when the rows exceed the roll limit', async () => {
    const { store } = await createTestStore();

    const result = importCsv(store, 'Film,Qty\nSensia,30000\nHP5,30000');

    await expect(result).rejects.toMatchObject({ code: 'tooManyRolls' });
    expect(store.getState().collection).toMatchObject({ rolls: [], customStocks: [] });
  });
});

describe('duplicates', () => {
  it.each([
    ['in_stock', 'duplicate'],
    ['finished', 'ready'],
  ] as const)('gives a row equal to a roll at stage %s the status %s', async (stage, status) => {
    const roll = buildRoll({ stage, unitPriceCents: 1500, purchasedAt: null });
    const { store } = await createTestStore({ rolls: [roll] });

    expect(reviewCsv(store, 'Film,Price\nPortra 400,15')).toMatchObject([{ status }]);
  });
});

describe('undoImport', () => {
  it('removes only the rolls and custom stocks that the import created', async () => {
    const records = { rolls: [buildRoll()], customStocks: [buildCustomStock()] };
    const { store } = await createTestStore(records);
    const changes = await importCsv(store, 'Film\nSensia\nSvema Foto 64\nHP5');

    await store.dispatch(undoImport(changes));

    expect(store.getState().collection).toMatchObject(records);
  });

  it('keeps a roll that was changed, and its custom stock', async () => {
    const { store } = await createTestStore();
    const changes = await importCsv(store, 'Film,Qty\nSensia,3');
    await store.dispatch(setStorageNotes(new Map([[changes.savedRolls![0]!.id, 'Bag']])));

    const keptRollCount = await store.dispatch(undoImport(changes));

    expect(keptRollCount).toBe(1);
    expect(store.getState().collection).toMatchObject({
      rolls: [{ note: 'Bag' }],
      customStocks: [{ model: 'Sensia' }],
    });
  });

  it('removes a roll whose reminder was scheduled meanwhile', async () => {
    const { store } = await createTestStore();
    const changes = await importCsv(store, 'Film,Expiry\nHP5,2028');
    await store.dispatch(
      commitChanges(({ rolls }) => ({
        savedRolls: rolls.map((roll) => ({ ...roll, notifId: 'reminder' })),
      })),
    );

    await store.dispatch(undoImport(changes));

    expect(selectRolls(store.getState())).toEqual([]);
  });
});

describe('createCsvFile', () => {
  it('exports the frames of one roll, named after its stock', async () => {
    const roll = buildRoll({ stage: 'finished' });
    const otherRoll = buildRoll({ stage: 'finished' });
    const { store } = await createTestStore({
      rolls: [roll, otherRoll],
      frames: [...buildFrames(roll, 2), ...buildFrames(otherRoll, 5)],
    });
    const labels = getExportLabels(i18n.getFixedT('en'));

    const file = await store.dispatch(createCsvFile({ kind: 'frames', rollId: roll.id }, labels));

    expect(file.name).toBe('silvershelf-frames-kodak-portra-400-2027-01-09.csv');
    expect(file.text.trim().split('\r\n')).toHaveLength(3);
  });
});
