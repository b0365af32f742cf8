import { defineScene } from './scene';
import { scrollToTop } from './scrollToTop';

defineScene('gear list', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Gear');
  await captureScreen('gear-list');
  await app.pressButton(t('common.more'));
  await captureScreen('gear-list-filter-menu');
  await app.pressByRole('menuitem', t('gear.statuses.owned'));
  await app.enterText(t('gear.list.search'), 'summicron');
  await captureScreen('gear-list-no-results');
});

defineScene('gear form', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.openTab('Gear');
  await captureScreen('gear-list-empty');
  await app.pressButton(t('gear.add'));
  await app.pressButton(t('common.save'));
  await captureScreen('gear-form-error');
  await app.pressButton(new RegExp(t('gear.form.chooseModel')));
  await captureScreen('gear-model-picker');
  await app.enterText(t('gear.modelPicker.search'), 'Zorki 4');
  await captureScreen('gear-model-picker-no-results');
  await app.enterText(t('gear.modelPicker.search'), 'rb67');
  await app.pressButton(/^Mamiya RB67/);
  await app.enterText(t('gear.fields.name'), 'RB67 Professional SD with the waist-level finder');
  await app.enterText(t('gear.fields.purchasePrice'), '99999999.99');
  await captureScreen('gear-form-model');
  await app.enterText(t('gear.fields.notes'), 'New light seals in 2026.');
  await captureScreen('gear-form-summary');
  await app.pressButton(t('common.save'));
  await captureScreen('gear-list-long-values');
  await app.pressButton(/^Mamiya RB67/);
  await captureScreen('gear-detail-long-values');
  await app.pressButton(t('common.back'));
  await app.pressByRole('radio', `${t('gear.typeGroups.lens')} 0`);
  await captureScreen('gear-list-no-lenses');
});

defineScene('gear detail', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Gear');
  await app.pressButton(/^Nikon FM2/);
  await captureScreen('gear-detail');
  await scrollToTop(app.getByRole('heading', t('gear.detail.specifications')));
  await captureScreen('gear-detail-specifications');
  await app.pressButton(t('gear.sale.markSold'));
  await captureScreen('gear-detail-holds-roll');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.pressButton(t('common.edit'));
  await app.pressByRole('radio', t('gear.statuses.sold'));
  await scrollToTop(app.getByText(t('gear.fields.status')));
  await captureScreen('gear-form-holds-roll');
});

defineScene('gear sale', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Gear');
  await app.enterText(t('gear.list.search'), 'om-1');
  await app.pressButton(/^Olympus OM-1/);
  await app.pressButton(t('gear.sale.markSold'));
  await app.enterText(t('gear.fields.salePrice'), '175');
  await captureScreen('gear-mark-sold');
  await app.pressButtonIn('sheet', t('gear.sale.markSold'));
  await captureScreen('gear-detail-sold');
  await scrollToTop(app.getByRole('heading', t('gear.detail.pastRolls')));
  await app.pressButton(t('common.delete'));
  await captureScreen('gear-delete');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.pressButton(t('gear.detail.showAllRolls', { rollCount: 6 }));
  await captureScreen('gear-past-rolls');
});
