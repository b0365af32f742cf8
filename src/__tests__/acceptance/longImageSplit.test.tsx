import { openSplitter } from '../../../test/captureFlows';
import { pressButton, pressByRole } from '../../../test/renderApp';

it('saves a 1000×5000 image as three 1000×1333 pieces', async () => {
  const { images, photoLibrary } = await openSplitter({ width: 1000, height: 5000 });

  await pressByRole('radio', '3');
  await pressByRole('radio', '3:4');
  await pressButton('Save 3 pieces');

  expect(photoLibrary.savedUris.map(images.getContent)).toEqual([
    { originX: 0, originY: 500, width: 1000, height: 1333 },
    { originX: 0, originY: 1833, width: 1000, height: 1333 },
    { originX: 0, originY: 3166, width: 1000, height: 1333 },
  ]);
});
