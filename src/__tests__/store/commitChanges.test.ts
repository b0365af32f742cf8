import { buildGear, buildPurchase, buildRoll, buildRollInCamera } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { openStore } from '../../store/openStore';
import { updatePreferences } from '../../store/preferencesSlice';
import { addRolls, finishRoll, setStorageNotes } from '../../store/rollThunks';
import { selectPreferences, selectRolls, selectSettings } from '../../store/selectors';

describe('commitChanges', () => {
  it('keeps both of two overlapping changes to one roll', async () => {
    const camera = buildGear();
    const roll = buildRollInCamera(camera);
    const { store, services } = await createTestStore({ gear: [camera], rolls: [roll] });

    await Promise.all([
      store.dispatch(finishRoll(roll.id)),
      store.dispatch(setStorageNotes(new Map([[roll.id, 'Bag']]))),
    ]);

    expect((await services.database.readCollection()).rolls).toMatchObject([
      { stage: 'finished', note: 'Bag' },
    ]);
  });

  it.each(['BEGIN', 'INSERT', 'COMMIT'])('changes nothing when %s fails', async (keyword) => {
    const { store, services } = await createTestStore({ rolls: [buildRoll()] });
    const initialCollection = store.getState().collection;
    services.database.shouldFail = (sql) => sql.startsWith(keyword);

    await expect(store.dispatch(addRolls(buildPurchase()))).rejects.toThrow('Injected');

    expect(store.getState().collection).toEqual(initialCollection);
    expect(await services.database.readCollection()).toEqual(initialCollection);
  });

  it('commits a change that is queued behind a refused one', async () => {
    const { store } = await createTestStore();

    await Promise.allSettled([
      store.dispatch(finishRoll('unknown')),
      store.dispatch(addRolls(buildPurchase())),
    ]);

    expect(selectRolls(store.getState())).toHaveLength(1);
  });

  it('writes more rows than one statement can bind', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(addRolls(buildPurchase({ quantity: 2_000 })));

    expect((await services.database.readCollection()).rolls).toHaveLength(2_000);
  });
});

describe('openStore', () => {
  it('keeps the currency of the first launch when the device region changes', async () => {
    const { services } = await createTestStore();
    services.getDeviceLocale = () => ({ languageCode: 'de', currencySymbol: '€' });

    const restartedStore = await openStore(services);

    expect(selectSettings(restartedStore.getState()).currency).toBe('$');
  });

  it('restores a preference', async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(updatePreferences({ rollSortOrder: 'iso' }));

    const restartedStore = await openStore(services);

    expect(selectPreferences(restartedStore.getState()).rollSortOrder).toBe('iso');
  });

  it('uses the default preferences when the stored ones are corrupt', async () => {
    const { services } = await createTestStore();
    await services.keyValueStorage.setItem('preferences', '{');

    const restartedStore = await openStore(services);

    expect(selectPreferences(restartedStore.getState()).rollSortOrder).toBe('expiry');
  });
});
