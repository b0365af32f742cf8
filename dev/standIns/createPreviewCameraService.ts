import { normalizeExif } from '../../src/domain/camera/captureExif';
import type { CropRect } from '../../src/domain/split/computeCropRects';
import type { CameraService, CapturedPhoto } from '../../src/services/camera/CameraService';
import type { PermissionState } from '../../src/services/permissionState';
import { createStaticPreview } from '../../test/fakes/createStaticPreview';
import { drawCameraView, VIEW_SIZE } from './cameraViews';

/** EV 13 at ISO 100, with a 26 mm lens. */
const EXIF_TAGS = {
  FNumber: 2,
  ExposureTime: 1 / 2048,
  ISOSpeedRatings: 100,
  FocalLengthIn35mmFilm: 26,
};

const PERMISSION_BY_MODE: Record<string, PermissionState> = { ask: 'askable', denied: 'blocked' };

async function drawOnCanvas(uri: string): Promise<CanvasRenderingContext2D> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const context = Object.assign(document.createElement('canvas'), VIEW_SIZE).getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.drawImage(image, 0, 0);
  return context;
}

async function readPixels(uri: string, region: CropRect): Promise<Uint8Array> {
  const context = await drawOnCanvas(uri);
  const { originX, originY, width, height } = region;
  return new Uint8Array(context.getImageData(originX, originY, width, height).data);
}

/** Reads `view=landscape|box` and `camera=ask|denied|unavailable|error|no-exif|pending`. */
export function createPreviewCameraService(parameters: URLSearchParams): CameraService {
  const mode = parameters.get('camera') ?? '';
  const viewUri = drawCameraView(parameters.get('view'));
  let permission = PERMISSION_BY_MODE[mode] ?? 'granted';

  async function takePhoto(): Promise<CapturedPhoto> {
    if (mode === 'error') throw new Error('Capture failed: the camera parameter is "error"');
    if (mode === 'pending') return new Promise(() => undefined);
    const { canvas } = await drawOnCanvas(viewUri);
    return {
      ...VIEW_SIZE,
      uri: canvas.toDataURL('image/jpeg'),
      rotationDegrees: 0,
      exif: normalizeExif(mode === 'no-exif' ? {} : EXIF_TAGS),
    };
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'askable') permission = 'granted';
      return permission;
    },
    Preview: createStaticPreview(viewUri, () => (mode === 'unavailable' ? null : { takePhoto })),
    readPixels,
    deleteCapture: async () => undefined,
  };
}
