import type { TFunction } from 'i18next';

import type { AppDriver } from '../../test/e2e/AppDriver';
import { defineScene } from './scene';
import { scrollToTop } from './scrollToTop';

const BRAND_COUNT = 30;

async function addCamera(
  app: AppDriver,
  t: TFunction,
  brand: string,
  price: string,
): Promise<void> {
  await app.pressButton(t('gear.add'));
  await app.enterText(t('gear.fields.brand'), brand);
  await app.enterText(t('gear.fields.name'), 'Prototype');
  await app.enterText(t('gear.fields.purchasePrice'), price);
  await app.pressButton(t('common.save'));
}

defineScene('stats demo', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Stats');
  await captureScreen('stats');
  await scrollToTop(app.getByLabel(t('stats.breakdown.brand')));
  await captureScreen('stats-inventory');
  await scrollToTop(app.getByRole('heading', t('stats.records.title')));
  await captureScreen('stats-records');
});

defineScene('stats large collection', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=large');
  await app.openTab('Stats');
  await app.pressButton(t('stats.spending.previousMonth'));
  await captureScreen('stats-large');
  await scrollToTop(app.getByLabel(t('stats.breakdown.brand')));
  await captureScreen('stats-large-inventory');
});

defineScene('stats extremes', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.openTab('Stats');
  await captureScreen('stats-empty');
  await addCamera(app, t, 'Ernst Leitz Optische Werke Wetzlar', '99999999.99');
  await captureScreen('stats-eight-digits');
  await app.page
    .getByRole('radio', { name: t('stats.categories.film') })
    .last()
    .click();
  await scrollToTop(app.getByLabel(t('stats.breakdown.brand')));
  await captureScreen('stats-one-value');

  await app.openTab('Gear');
  for (let brandNumber = 2; brandNumber <= BRAND_COUNT; brandNumber += 1) {
    await addCamera(app, t, `Maker ${brandNumber}`, '5');
  }
  await app.openTab('Stats');
  await captureScreen('stats-thirty-brands');
});

defineScene('stats mixed magnitudes', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Gear');
  await addCamera(app, t, 'Leica', '14400000');
  await app.openTab('Stats');
  await captureScreen('stats-mixed-magnitudes');
});
