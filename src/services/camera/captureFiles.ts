import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';

import type { CropRect } from '../../domain/split/computeCropRects';
import { reduceImageSize, type ImageSize } from '../../domain/split/imageSize';
import { createDeviceImageService } from '../images/createDeviceImageService';

const SAMPLE_SIDE = 24;

const images = createDeviceImageService();

export async function deleteCapture(uri: string): Promise<void> {
  images.deleteImage(uri);
}

/** Deletes `uri` after writing a reduced copy whose pixels have the EXIF orientation applied. */
export async function replaceWithReducedCopy(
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

/** Crops and reduces natively, so that JavaScript decodes only a few hundred pixels. */
export async function readPixels(uri: string, region: CropRect): Promise<Uint8Array> {
  const image = await images.decodeImage(uri);
  const cropUri = await image.writeCrop(region).finally(image.releasePixels);
  const sample = await replaceWithReducedCopy(cropUri, SAMPLE_SIDE);
  try {
    return decode(await new File(sample.uri).bytes(), { useTArray: true }).data;
  } finally {
    images.deleteImage(sample.uri);
  }
}
