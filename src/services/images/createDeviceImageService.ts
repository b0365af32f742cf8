import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { DecodedImage, ImageService, PickedImage } from './ImageService';

const JPEG_QUALITY = 0.95;

async function pickImage(): Promise<PickedImage | null> {
  // At quality 1 both platforms copy the file without decoding or compressing it.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function writeJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await renderImage(context);
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

async function decodeImage(uri: string): Promise<DecodedImage> {
  const image = await renderImage(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    writeCrop: (rect) => writeJpeg(ImageManipulator.manipulate(image).crop(rect)),
    writeResizedCopy: (size) => writeJpeg(ImageManipulator.manipulate(image).resize(size)),
    releasePixels: () => image.release(),
  };
}

function deleteImage(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The file is in the cache directory, which the system clears when storage is low.
  }
}

export function createDeviceImageService(): ImageService {
  return {
    pickImage,
    decodeImage,
    shareImage: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
    deleteImage,
  };
}
