import type { CropRect } from '../../domain/split/computeCropRects';
import type { ImageSize } from '../../domain/split/imageSize';

export interface PickedImage extends ImageSize {
  /** A copy in the cache directory. The caller deletes it. */
  uri: string;
}

/** Upright pixels in memory. Each write resolves to the URI of a JPEG that the caller deletes. */
export interface DecodedImage extends ImageSize {
  writeCrop: (rect: CropRect) => Promise<string>;
  writeResizedCopy: (size: ImageSize) => Promise<string>;
  releasePixels: () => void;
}

export interface ImageService {
  /** Needs no permission. Resolves to null when the user cancels. */
  pickImage: () => Promise<PickedImage | null>;
  decodeImage: (uri: string) => Promise<DecodedImage>;
  /** Opens the share sheet. The receiving app may read the file after this resolves. */
  shareImage: (uri: string) => Promise<void>;
  /** Never throws. */
  deleteImage: (uri: string) => void;
}
