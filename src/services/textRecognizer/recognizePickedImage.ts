import { findDecodeError, reduceImageSize } from '../../domain/split/imageSize';
import type { ImageService, PickedImage } from '../images/ImageService';
import type { TextRecognizer } from './TextRecognizer';

const MAX_LONG_SIDE = 2000;

/** The iOS recognizer ignores the EXIF orientation, so it needs upright pixels. */
async function writeUprightCopy(images: ImageService, pickedImage: PickedImage): Promise<string> {
  const { uri, width, height } = pickedImage;
  const error = findDecodeError(pickedImage);
  if (error) throw new Error(`Cannot decode an image of ${width} × ${height} pixels: ${error}`);

  const image = await images.decodeImage(uri);
  try {
    return await image.writeResizedCopy(reduceImageSize(image, MAX_LONG_SIDE));
  } finally {
    image.releasePixels();
  }
}

/** Returns the lines of text in `pickedImage`, and deletes its file. */
export async function recognizePickedImage(
  { images, textRecognizer }: { images: ImageService; textRecognizer: TextRecognizer },
  pickedImage: PickedImage,
): Promise<string[]> {
  const copyUri = await writeUprightCopy(images, pickedImage).finally(() =>
    images.deleteImage(pickedImage.uri),
  );
  return textRecognizer.recognize(copyUri).finally(() => images.deleteImage(copyUri));
}
