import type { CropRect, SplitOptions } from '../../domain/split/computeCropRects';
import { getDefaultSplitOptions } from '../../domain/split/getDefaultSplitOptions';
import {
  findDecodeError,
  reduceImageSize,
  type DecodeError,
  type ImageSize,
} from '../../domain/split/imageSize';
import type { DecodedImage, ImageService, PickedImage } from './ImageService';

/** The texture size that every supported GPU can draw. */
const PREVIEW_MAX_LONG_SIDE = 4096;
const PREVIEW_MAX_SHORT_SIDE = 480;

/** An image that is open in the splitter. It owns its pixels and every file written from them. */
export interface SplitSource {
  size: ImageSize;
  previewUri: string;
  defaultOptions: SplitOptions;
  writePiece: (rect: CropRect) => Promise<string>;
  /** Releases the pixels, and deletes the preview and the pieces. */
  close: () => void;
}

export interface SplitSourceError {
  error: DecodeError | 'tooShort';
  size: ImageSize;
}

async function createSplitSource(
  images: ImageService,
  image: DecodedImage,
): Promise<SplitSource | SplitSourceError> {
  const size = { width: image.width, height: image.height };
  const defaultOptions = getDefaultSplitOptions(size);
  if (!defaultOptions) {
    image.releasePixels();
    return { error: 'tooShort', size };
  }

  const previewSize = reduceImageSize(size, PREVIEW_MAX_LONG_SIDE, PREVIEW_MAX_SHORT_SIDE);
  const previewUri = await image.writeResizedCopy(previewSize);
  const temporaryUris = [previewUri];
  let isClosed = false;
  return {
    size,
    previewUri,
    defaultOptions,
    writePiece: async (rect) => {
      const uri = await image.writeCrop(rect);
      if (isClosed) {
        images.deleteImage(uri);
        throw new Error(`Discarded ${uri}: the source was closed during the write`);
      }
      temporaryUris.push(uri);
      return uri;
    },
    close: () => {
      isClosed = true;
      image.releasePixels();
      temporaryUris.forEach((uri) => images.deleteImage(uri));
    },
  };
}

/** Decodes `pickedImage` once, unless its size rules that out, and deletes its file. */
export async function openSplitSource(
  images: ImageService,
  pickedImage: PickedImage,
): Promise<SplitSource | SplitSourceError> {
  const { uri, ...size } = pickedImage;
  let image: DecodedImage | undefined;
  try {
    const error = findDecodeError(size);
    if (error) return { error, size };
    image = await images.decodeImage(uri);
    return await createSplitSource(images, image);
  } catch {
    image?.releasePixels();
    return { error: 'unreadable', size };
  } finally {
    images.deleteImage(uri);
  }
}
