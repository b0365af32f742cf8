import { findDecodeError } from '../../domain/split/imageSize';
import type { ImageService, PickedImage } from '../images/ImageService';
import { replaceWithReducedCopy } from '../images/replaceWithReducedCopy';
import { type TextRecognizer, RECOGNITION_IMAGE_SIDE } from './TextRecognizer';

/** Returns the lines of text in a picked image, and deletes its file. */
export async function recognizePickedImage(
  { images, textRecognizer }: { images: ImageService; textRecognizer: TextRecognizer },
  { uri, width, height }: PickedImage,
): Promise<string[]> {
  const error = findDecodeError({ width, height });
  if (error) {
    images.deleteImage(uri);
    throw new Error(`Cannot decode an image of ${width} × ${height} pixels: ${error}`);
  }

  // The iOS recognizer ignores the EXIF orientation, so it needs upright pixels.
  const copy = await replaceWithReducedCopy(images, uri, RECOGNITION_IMAGE_SIDE);
  return textRecognizer.recognizeText(copy.uri).finally(() => images.deleteImage(copy.uri));
}
