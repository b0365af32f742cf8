import type { TFunction } from 'i18next';
import sharp from 'sharp';

import type { AppDriver } from '../../test/e2e/AppDriver';
import { drawLongImage } from './drawLongImage';
import { defineScene } from './scene';

async function openSplitter(app: AppDriver, t: TFunction, query = ''): Promise<void> {
  await app.openApp(query);
  await app.openTab('Tools');
  await app.pressButton(new RegExp(t('split.title')));
}

defineScene('split and save', async ({ app, t, captureScreen }) => {
  await openSplitter(app, t);
  await captureScreen('split-empty');

  await app.chooseFile(t('split.chooseImage'), 'image.png', await drawLongImage(1000, 5000));
  await app.pressByRole('radio', '3');
  await captureScreen('split-tall');
  await app.pressButton(t('split.savePieces', { unsavedCount: 3 }));
  await app.getByRole('button', t('common.done')).waitFor();
  await captureScreen('split-saved');

  await app.chooseFile(t('split.newImage'), 'image.png', await drawLongImage(3400, 1000));
  await app.getByRole('button', t('split.savePieces', { unsavedCount: 4 })).waitFor();
  await app.pressByRole('radio', '6');
  await captureScreen('split-wide-fewer-pieces');

  await app.chooseFile(t('split.newImage'), 'image.png', await drawLongImage(1000, 2800));
  await app.getByRole('button', t('split.savePieces', { unsavedCount: 2 })).waitFor();
  await app.pressByRole('radio', '3:5');
  await captureScreen('split-ratio-does-not-fit');
});

defineScene('split refusals', async ({ app, t, captureScreen }) => {
  const largeImage = sharp({
    create: { width: 5000, height: 20_001, channels: 3, background: 'gray' },
  });
  await openSplitter(app, t);

  await app.chooseFile(t('split.chooseImage'), 'image.png', await drawLongImage(1000, 1200));
  await app.getByText(t('split.tooShort.title')).waitFor();
  await captureScreen('split-too-short');
  await app.chooseFile(
    t('split.chooseAnotherImage'),
    'image.png',
    await largeImage.png().toBuffer(),
  );
  await app.getByText(t('split.tooLarge.title')).waitFor();
  await captureScreen('split-too-large');
  await app.chooseFile(t('split.chooseAnotherImage'), 'image.png', Buffer.from('not an image'));
  await app.getByText(t('split.unreadable.title')).waitFor();
  await captureScreen('split-unreadable');
});

defineScene('split library states', async ({ app, t, captureScreen }) => {
  const messageByMode = {
    pending: t('split.savingPiece', { number: 3, pieceCount: 6 }),
    full: t('split.partlySaved', { count: 2, number: 3 }),
    denied: t('split.accessDenied'),
  };
  for (const [mode, message] of Object.entries(messageByMode)) {
    await openSplitter(app, t, `photos=${mode}`);
    await app.chooseFile(t('split.chooseImage'), 'image.png', await drawLongImage(600, 5200));
    await app.pressButton(t('split.savePieces', { unsavedCount: 6 }));
    await app.getByText(message).waitFor();
    await captureScreen(`split-library-${mode}`);
  }
});
