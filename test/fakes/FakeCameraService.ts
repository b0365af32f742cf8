import type { CaptureExif } from '../../src/domain/camera/captureExif';
import type { CameraService, CapturedPhoto } from '../../src/services/camera/CameraService';
import type { PermissionState } from '../../src/services/permissionState';
import { createStaticPreview } from './createStaticPreview';

export class FakeCameraService implements CameraService {
  permission: PermissionState = 'granted';
  /** The permission after the system prompt. */
  promptResult: PermissionState = 'granted';
  isAvailable = true;
  /** When set, every capture rejects with it. */
  captureError: Error | null = null;
  /** EV 13 at ISO 100, with a 26 mm lens. */
  exif: CaptureExif = {
    exposure: { fNumber: 2, exposureSeconds: 1 / 2048, iso: 100 },
    focalLength35mm: 26,
  };
  /** The sRGB value of every pixel. 118 is middle gray. */
  grayLevel = 118;
  captureCount = 0;
  /** The captures that have not been deleted. */
  readonly storedUris = new Set<string>();

  readonly Preview = createStaticPreview('file:///preview.jpg', () =>
    this.isAvailable ? { takePhoto: this.takePhoto } : null,
  );

  getPermission = async (): Promise<PermissionState> => this.permission;

  requestPermission = async (): Promise<PermissionState> => {
    if (this.permission === 'askable') this.permission = this.promptResult;
    return this.permission;
  };

  readPixels = async (uri: string): Promise<Uint8Array> => {
    if (!this.storedUris.has(uri)) throw new Error(`No capture exists at ${uri}`);
    return Uint8Array.of(this.grayLevel, this.grayLevel, this.grayLevel, 255);
  };

  deleteCapture = async (uri: string): Promise<void> => {
    this.storedUris.delete(uri);
  };

  private takePhoto = async (): Promise<CapturedPhoto> => {
    if (this.captureError) throw this.captureError;
    this.captureCount += 1;
    const uri = `file:///cache/capture-${this.captureCount}.jpg`;
    this.storedUris.add(uri);
    return { uri, width: 1500, height: 2000, rotationDegrees: 0, exif: this.exif };
  };
}
