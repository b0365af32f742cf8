import { FakeImageService } from '../../../../test/fakes/FakeImageService';
import { FakeTextRecognizer } from '../../../../test/fakes/FakeTextRecognizer';
import { recognizePickedImage } from '../../../services/textRecognizer/recognizePickedImage';

let images: FakeImageService;
let textRecognizer: FakeTextRecognizer;

async function recognizeImageOfSize(width: number, height: number): Promise<string[]> {
  images.sizeToPick = { width, height };
  return recognizePickedImage({ images, textRecognizer }, (await images.pickImage())!);
}

beforeEach(() => {
  images = new FakeImageService();
  textRecognizer = new FakeTextRecognizer();
});

describe('recognizePickedImage', () => {
  it('gives the recognizer a copy of 2000 pixels', async () => {
    await recognizeImageOfSize(4000, 3000);

    expect(textRecognizer.recognizedUris.map(images.getContent)).toEqual([
      { width: 2000, height: 1500 },
    ]);
  });

  it('leaves no file and no pixels', async () => {
    await recognizeImageOfSize(4000, 3000);

    expect(images).toMatchObject({ existingUris: new Set(), decodedImageCount: 0 });
  });

  it('leaves no file when the recognizer throws', async () => {
    textRecognizer.failsToRecognize = true;

    await expect(recognizeImageOfSize(4000, 3000)).rejects.toThrow('Text recognition failed');

    expect(images.existingUris.size).toBe(0);
  });

  it('refuses and deletes an image over 100 megapixels', async () => {
    await expect(recognizeImageOfSize(12_000, 9000)).rejects.toThrow('tooLarge');

    expect(images.existingUris.size).toBe(0);
  });
});
