import type { TFunction } from 'i18next';

import type { AppDriver } from '../../test/e2e/AppDriver';
import { defineScene } from './scene';

const QUERY_BY_RESULT = {
  candidates: 'text=partial',
  'no-match': 'text=unknown',
  error: 'text=error',
  reading: 'camera=pending',
};

async function openIdentifyFilm(app: AppDriver, t: TFunction, query = ''): Promise<void> {
  await app.openApp(`view=box&${query}`);
  await app.openTab('Tools');
  await app.pressButton(new RegExp(t('scan.identify.title')));
}

async function openExpiryScan(app: AppDriver, t: TFunction, query = ''): Promise<void> {
  await app.openApp(`view=box&${query}`);
  await app.pressButton(t('film.add.title'));
  await app.enterText(t('film.picker.search'), 'portra 400');
  await app.pressButton(/Kodak Portra 400/);
  await app.pressButton(t('film.expiry.scan'));
}

defineScene('identify results', async ({ app, t, captureScreen }) => {
  for (const [result, query] of Object.entries(QUERY_BY_RESULT)) {
    await openIdentifyFilm(app, t, query);
    await app.pressButton(t('scan.takePhoto'));
    await captureScreen(`identify-${result}`);
  }
});

defineScene('identify camera states', async ({ app, t, captureScreen }) => {
  for (const mode of ['ready', 'ask', 'denied', 'unavailable']) {
    await openIdentifyFilm(app, t, `camera=${mode}`);
    await captureScreen(`identify-camera-${mode}`);
  }
});

defineScene('expiry scan', async ({ app, t, captureScreen }) => {
  await openExpiryScan(app, t);
  await app.pressButton(t('scan.turnTorchOn'));
  await captureScreen('expiry-scan');
  await app.pressButton(t('scan.takePhoto'));
  await captureScreen('expiry-scan-filled');

  await openExpiryScan(app, t, 'text=none');
  await app.pressButton(t('scan.takePhoto'));
  await captureScreen('expiry-scan-no-date');
});
