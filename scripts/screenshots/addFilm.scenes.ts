import { defineScene } from './scene';

defineScene('add film', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo&database=full');
  await app.pressButton(t('film.add.title'));
  await captureScreen('add-picker');
  await app.enterText(t('film.picker.search'), 'portra 400');
  await app.pressButton(t('film.about', { name: 'Kodak Portra 400' }));
  await captureScreen('add-catalog-entry');
  await app.pressButton(t('film.entry.addToStock'));
  await app.pressButton('3');
  await app.pressButton(t('film.storage.fridge'));
  await app.pressButton(new RegExp(`^${t('film.fields.expiry')}:`));
  await captureScreen('add-expiry-sheet');
  await app.pressButtonIn('sheet', /December|12月/);
  await captureScreen('add-form');

  const submitLabel = t('film.add.submit', { amount: t('common.rollCount', { count: 3 }) });
  await app.pressButton(submitLabel);
  await captureScreen('add-failed');
  await app.enterText(t('film.fields.rollPrice'), '1.234');
  await captureScreen('add-invalid');
  await app.pressButton(t('common.back'));
  await captureScreen('add-discard-dialog');
  await app.pressButtonIn('dialog', t('common.keepEditing'));
  await app.pressButton(new RegExp(`^${t('film.fields.purchasedAt')}:`));
  await captureScreen('add-calendar');
});

defineScene('custom stock', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.pressButton(t('film.add.title'));
  await app.pressButton(t('film.about', { name: 'Svema Foto 64' }));
  await captureScreen('add-custom-entry');
  await app.pressButton(t('common.back'));
  await app.enterText(t('film.picker.search'), 'Washi S');
  await captureScreen('add-no-results');
  await app.pressButton(t('film.picker.addNamedCustom', { name: 'Washi S' }));
  await app.enterText('ISO', '50');
  await captureScreen('add-custom-form');
});
