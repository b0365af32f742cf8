import { screen } from '@testing-library/react-native';

import { openSplitter } from '../../../../test/captureFlows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton, pressByRole } from '../../../../test/renderApp';

const STRIP_SIZE = { width: 1000, height: 5000 };

describe('choosing an image', () => {
  it.each([
    { width: 1000, height: 2000, expectedTitle: 'This image is too short' },
    { width: 5000, height: 20_001, expectedTitle: 'This image is too large' },
    { width: -1, height: -1, expectedTitle: 'This image did not open' },
  ])('discards $width × $height with "$expectedTitle"', async ({ expectedTitle, ...size }) => {
    const { images } = await openSplitter(size);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(images).toMatchObject({ existingUris: new Set(), decodedImageCount: 0 });
  });

  it('reports an image that fails to decode', async () => {
    const services = createFakeServices();
    services.images.failsToDecode = true;

    await openSplitter(STRIP_SIZE, services);

    expect(screen.getByText('This image did not open')).toBeOnTheScreen();
  });

  it('keeps the image and its options when the picker is cancelled', async () => {
    const { images } = await openSplitter(STRIP_SIZE);
    await pressByRole('radio', '2');
    images.sizeToPick = null;

    await pressButton('New image');

    expect(screen.getByRole('button', { name: 'Save 2 pieces' })).toBeEnabled();
  });

  it('releases the previous image when another is chosen', async () => {
    const { images } = await openSplitter(STRIP_SIZE);

    await pressButton('New image');

    expect(images.decodedImageCount).toBe(1);
  });
});

describe('options', () => {
  it('says when fewer pieces fit than requested', async () => {
    await openSplitter(STRIP_SIZE);

    await pressByRole('radio', '6');

    expect(screen.getByText('Only 3 pieces fit in this image at 3:4.')).toBeOnTheScreen();
  });

  it('cannot save at a ratio for which the image is too short', async () => {
    await openSplitter({ width: 1000, height: 2800 });

    await pressByRole('radio', '3:5');

    expect(screen.getByText(/too short for two pieces at 3:5/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('saving', () => {
  it('stays on the screen, with its progress, while a save is pending', async () => {
    const { photoLibrary } = await openSplitter(STRIP_SIZE);
    photoLibrary.saveImage = () => new Promise(() => undefined);
    await pressButton('Save 3 pieces');

    await pressButton('Back');

    expect(screen.getByText('Saving piece 1 of 3…')).toBeOnTheScreen();
  });

  it.each([
    { capacity: 0, expectedMessage: /^No pieces were saved/ },
    { capacity: 1, expectedMessage: /^Piece 1 was saved/ },
    { capacity: 2, expectedMessage: /^Pieces 1–2 were saved/ },
  ])('names the $capacity saved pieces after a failure', async ({ capacity, expectedMessage }) => {
    const { photoLibrary } = await openSplitter(STRIP_SIZE);
    photoLibrary.capacity = capacity;

    await pressButton('Save 3 pieces');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('resumes after a failure without saving a piece twice', async () => {
    const { images, photoLibrary } = await openSplitter(STRIP_SIZE);
    photoLibrary.capacity = 1;
    await pressButton('Save 3 pieces');
    photoLibrary.capacity = Infinity;

    await pressButton('Save 2 more');

    expect(photoLibrary.savedUris.map(images.getContent)).toMatchObject([
      { originY: 500 },
      { originY: 1833 },
      { originY: 3166 },
    ]);
  });

  it('offers to save again after the cuts change', async () => {
    await openSplitter(STRIP_SIZE);
    await pressButton('Save 3 pieces');

    await pressByRole('radio', '3:5');

    expect(screen.getByRole('button', { name: 'Save 3 pieces' })).toBeEnabled();
  });

  it('offers the system settings when library access is denied', async () => {
    const { photoLibrary, openSystemSettings } = await openSplitter(STRIP_SIZE);
    photoLibrary.permission = 'blocked';
    await pressButton('Save 3 pieces');

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });
});

describe('sharing', () => {
  it('shares a piece when library access is denied', async () => {
    const { images, photoLibrary } = await openSplitter(STRIP_SIZE);
    photoLibrary.permission = 'blocked';
    await pressButton('Save 3 pieces');

    await pressButton('Share piece 2');

    expect(images.sharedUris.map(images.getContent)).toMatchObject([{ originY: 1833 }]);
  });

  it('keeps the shared file after the share sheet closes', async () => {
    const { images } = await openSplitter(STRIP_SIZE);

    await pressButton('Share piece 1');

    expect(images.existingUris).toContain(images.sharedUris[0]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { images } = await openSplitter(STRIP_SIZE);
    images.shareImage = () => Promise.reject(new Error('No activity handles the intent'));

    await pressButton('Share piece 1');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not share/);
  });
});

it('leaves no file and no pixels after the screen closes', async () => {
  const { images } = await openSplitter(STRIP_SIZE);
  await pressButton('Share piece 1');
  await pressButton('Save 3 pieces');

  await pressButton('Done');

  expect(images).toMatchObject({ existingUris: new Set(), decodedImageCount: 0 });
});
