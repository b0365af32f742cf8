import { defineScene } from './scene';

const LOADED_ROLL_CARD = /Kodak Tri-X 400 ISO/;

defineScene('roll detail and frame log', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.pressButton(LOADED_ROLL_CARD);
  await captureScreen('roll-detail');
  await app.pressButton(t('film.undo.action'));
  await captureScreen('roll-undo-dialog');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.getByText(t('film.aboutThisFilm')).scrollIntoViewIfNeeded();
  await captureScreen('roll-detail-links');
  await app.pressButton(new RegExp(`^${t('frames.title')}`));
  await captureScreen('roll-frames');
  await app.pressButton(t('frames.export'));
  await captureScreen('roll-frames-export');
  await app.pressButtonIn('sheet', t('common.close'));
  await app.pressButton(/^11 /);
  await captureScreen('roll-frame-form');
});

defineScene('unreadable frame log', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo&database=unreadable-frames');
  await app.pressButton(LOADED_ROLL_CARD);
  await app.pressButton(new RegExp(`^${t('frames.title')}`));
  await captureScreen('roll-frames-error');
});

defineScene('edit and move a roll', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.pressButton(/Kodak Portra 400 ISO.*Leica/);
  await app.pressButton(new RegExp(`^${t('frames.title')}`));
  await captureScreen('roll-frames-empty');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.edit'));
  await captureScreen('roll-edit');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('film.move.title'));
  await captureScreen('roll-move');
});

defineScene('finish and load another roll', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.pressButton(`${t('film.cardActions.finished')} Kodak Tri-X 400`);
  await captureScreen('roll-finished');
  await app.pressButton(t('film.loadAnother'));
  await captureScreen('roll-picker');
  await app.pressButton(/Kodak Gold 200/);
  await app.enterText(t('film.fields.exposureIndex'), '400');
  await captureScreen('roll-load');
});

defineScene('load warnings', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.enterText(t('film.list.search'), 'velvia');
  await app.pressButton(`${t('film.cardActions.loaded')} Fujifilm Velvia 50`);
  await app.pressButton(new RegExp(t('film.load.showAll', { total: '.*' })));
  await app.pressByRole('radio', /Nikon FM2/);
  await app.getByText(t('film.load.formatWarning')).scrollIntoViewIfNeeded();
  await captureScreen('roll-load-warnings');
});

defineScene('develop a roll', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await app.pressByRole('radio', t('stages.finished'));
  await app.pressButton(/Provia 100F ISO/);
  await app.pressButton(t('film.stepActions.developed'));
  await app.enterText(t('film.fields.devCost'), '18');
  await captureScreen('roll-develop');
  await app.pressButton(t('film.stepActions.developed'));
  await captureScreen('roll-developed');
  await app.pressButton(t('common.back'));
  await captureScreen('roll-empty-stage');
});

defineScene('load without a camera', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.add.title'));
  await app.pressButton(/^Kodak Portra 160 /);
  await app.pressButton('3');
  await app.pressButton(t('film.add.submit', { amount: t('common.rollCount', { count: 3 }) }));
  await app.pressButton(/Kodak Portra 160 ISO/);
  await app.pressButton(t('common.edit'));
  await captureScreen('roll-scope-dialog');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.pressButton(t('film.stepActions.loaded'));
  await captureScreen('roll-no-camera');
});

defineScene('deleted roll', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.add.title'));
  await app.pressButton(/^Kodak Portra 160 /);
  await app.pressButton(t('film.add.submit', { amount: t('common.rollCount', { count: 1 }) }));
  await app.pressButton(/Kodak Portra 160 ISO/);
  await app.pressButton(t('common.undo'));
  await captureScreen('roll-missing');
});
