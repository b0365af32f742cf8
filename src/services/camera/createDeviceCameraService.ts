import { Camera } from 'expo-camera';

import { getPermissionState } from '../permissionState';
import type { CameraService } from './CameraService';
import { deleteCapture, readPixels } from './captureFiles';
import { DeviceCameraPreview } from './DeviceCameraPreview';

export function createDeviceCameraService(): CameraService {
  return {
    getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
    Preview: DeviceCameraPreview,
    readPixels,
    deleteCapture,
  };
}
