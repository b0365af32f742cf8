import type { CropRect } from '../../src/domain/split/computeCropRects';
import type { ImageSize } from '../../src/domain/split/imageSize';
import type {
  DecodedImage,
  ImageService,
  PickedImage,
} from '../../src/services/images/ImageService';

const PHOTO_SIZE = { width: 3024, height: 4032 };

export class FakeImageService implements ImageService {
  /** The size of the next picked image; null means that the user cancels. */
  sizeToPick: ImageSize | null = PHOTO_SIZE;
  failsToDecode = false;
  /** The number of decoded images whose pixels are not released. */
  decodedImageCount = 0;
  /** The files that were written and are not deleted. */
  readonly existingUris = new Set<string>();
  readonly sharedUris: string[] = [];
  private readonly contentByUri = new Map<string, ImageSize | CropRect>();

  /** Returns the size of a written file, with its origin when it is a crop. */
  getContent = (uri: string): ImageSize | CropRect | undefined => this.contentByUri.get(uri);

  pickImage = async (): Promise<PickedImage | null> =>
    this.sizeToPick && { ...this.sizeToPick, uri: this.writeFile(this.sizeToPick) };

  decodeImage = async (uri: string): Promise<DecodedImage> => {
    if (this.failsToDecode) throw new Error(`Cannot decode ${uri}`);
    this.decodedImageCount += 1;
    return {
      ...(this.getContent(uri) ?? PHOTO_SIZE),
      writeCrop: async (rect) => this.writeFile(rect),
      writeResizedCopy: async (size) => this.writeFile(size),
      releasePixels: () => {
        this.decodedImageCount -= 1;
      },
    };
  };

  shareImage = async (uri: string): Promise<void> => {
    this.sharedUris.push(uri);
  };

  deleteImage = (uri: string): void => {
    this.existingUris.delete(uri);
  };

  private writeFile(content: ImageSize | CropRect): string {
    const uri = `file:///cache/image-${this.contentByUri.size + 1}.jpg`;
    this.contentByUri.set(uri, content);
    this.existingUris.add(uri);
    return uri;
  }
}
