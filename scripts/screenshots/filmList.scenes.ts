import { defineScene } from './scene';

const LONG_PRESS = { delay: 900 };

defineScene('empty film list', async ({ app, captureScreen }) => {
  await app.openApp('scenario=empty');
  await captureScreen('film-empty');
});

defineScene('film list and its filters', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=demo');
  await captureScreen('film-list');
  await app.pressButton(t('common.sort'));
  await captureScreen('film-sort-menu');
  await app.pressByRole('menuitem', t('film.list.sectionModes.storage'));
  await app.pressButton(t('common.more'));
  await captureScreen('film-overflow-menu');
  await app.pressByRole('menuitem', t('film.list.filter'));
  await app.pressButtonIn('sheet', '135');
  await captureScreen('film-filter-sheet');
  await app.pressButtonIn('sheet', t('common.done'));
  await app.pressButton(new RegExp(t('film.list.useSoon')));
  await captureScreen('film-use-soon');
  await app.enterText(t('film.list.search'), 'xyz');
  await captureScreen('film-no-results');
});

defineScene('film selection', async ({ app, captureScreen, t }) => {
  await app.openApp('scenario=collector');
  await app.pressByRole('radio', t('stages.in_stock'));
  await app.getByRole('button', /ISO \d+/).click(LONG_PRESS);
  await captureScreen('film-selection');
  await app.pressButton(t('film.selection.changeStorage'));
  await captureScreen('film-storage-sheet');
  await app.pressButtonIn('sheet', t('common.close'));
  await app.pressButton(t('common.delete'));
  await captureScreen('film-delete-dialog');
});
