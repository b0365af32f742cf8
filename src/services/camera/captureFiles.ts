import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import type { PixelRegion } from '../../domain/camera/captureGeometry';

/** 1600 × 2133 in portrait, which is enough for text recognition. */
const CAPTURE_WIDTH = 1600;
const CAPTURE_QUALITY = 0.9;
const SAMPLE_WIDTH = 24;

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<ImageResult> {
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export async function deleteCapture(uri: string): Promise<void> {
  try {
    new File(uri).delete();
  } catch {
    // The system may have cleared the cache directory already.
  }
}

/** Replaces the camera's file with a smaller one whose pixels have the EXIF orientation applied. */
export async function convertToUprightJpeg(originalUri: string): Promise<ImageResult> {
  try {
    const context = ImageManipulator.manipulate(originalUri).resize({ width: CAPTURE_WIDTH });
    return await saveJpeg(context, CAPTURE_QUALITY);
  } finally {
    await deleteCapture(originalUri);
  }
}

/** Crops and reduces natively, so that JavaScript decodes only a few hundred pixels. */
export async function readPixels(uri: string, region: PixelRegion): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri).crop(region).resize({ width: SAMPLE_WIDTH });
  const sample = await saveJpeg(context, 1);
  try {
    return decode(await new File(sample.uri).bytes(), { useTArray: true }).data;
  } finally {
    await deleteCapture(sample.uri);
  }
}
