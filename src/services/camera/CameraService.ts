import type { ComponentType } from 'react';

import type { CaptureExif } from '../../domain/camera/captureExif';
import type { RotationDegrees } from '../../domain/camera/captureGeometry';
import type { CropRect } from '../../domain/split/computeCropRects';
import type { ImageSize } from '../../domain/split/imageSize';
import type { PermissionState } from '../permissionState';

/** An upright JPEG in the cache directory. The caller deletes it with `deleteCapture`. */
export interface CapturedPhoto extends ImageSize {
  uri: string;
  rotationDegrees: RotationDegrees;
  exif: CaptureExif;
}

/** A running camera. It is valid while its preview is mounted. */
export interface CameraSession {
  takePhoto: () => Promise<CapturedPhoto>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady: (session: CameraSession) => void;
  onError: () => void;
}

export interface CameraService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** The live image of the back camera. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Returns RGBA samples of `region`, at a reduced resolution. */
  readPixels: (uri: string, region: CropRect) => Promise<Uint8Array>;
  /** Never rejects. */
  deleteCapture: (uri: string) => Promise<void>;
}
