import { reduceImageSize, type ImageSize } from '../../domain/split/imageSize';
import type { ImageService } from './ImageService';

/** Deletes `uri` after writing a reduced copy whose pixels have the EXIF orientation applied. */
export async function replaceWithReducedCopy(
  images: ImageService,
  uri: string,
  maxLongSide: number,
): Promise<ImageSize & { uri: string }> {
  try {
    const image = await images.decodeImage(uri);
    const size = reduceImageSize(image, maxLongSide);
    return { ...size, uri: await image.writeResizedCopy(size).finally(image.releasePixels) };
  } finally {
    images.deleteImage(uri);
  }
}
