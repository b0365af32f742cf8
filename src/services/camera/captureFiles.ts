import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';

import type { CropRect } from '../../domain/split/computeCropRects';
import { createDeviceImageService } from '../images/createDeviceImageService';
import { replaceWithReducedCopy } from '../images/replaceWithReducedCopy';

const SAMPLE_SIDE = 24;

const images = createDeviceImageService();

export async function deleteCapture(uri: string): Promise<void> {
  images.deleteImage(uri);
}

/** Crops and reduces natively, so that JavaScript decodes only a few hundred pixels. */
export async function readPixels(uri: string, region: CropRect): Promise<Uint8Array> {
  const image = await images.decodeImage(uri);
  const cropUri = await image.writeCrop(region).finally(image.releasePixels);
  const sample = await replaceWithReducedCopy(images, cropUri, SAMPLE_SIDE);
  try {
    return decode(await new File(sample.uri).bytes(), { useTArray: true }).data;
  } finally {
    images.deleteImage(sample.uri);
  }
}
