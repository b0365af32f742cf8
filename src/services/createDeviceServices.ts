import type { AppServices } from './AppServices';
import { createDeviceCameraService } from './camera/createDeviceCameraService';
import { createDeviceFileService } from './files/createDeviceFileService';
import { createDeviceImageService } from './images/createDeviceImageService';
import { createDeviceNotificationScheduler } from './notifications/createDeviceNotificationScheduler';
import { createDevicePhotoLibrary } from './photoLibrary/createDevicePhotoLibrary';
import { createDeviceSensorService } from './sensors/createDeviceSensorService';
import { systemServices } from './systemServices';
import { createDeviceTextRecognizer } from './textRecognizer/createDeviceTextRecognizer';

export function createDeviceServices(): AppServices {
  return {
    ...systemServices,
    camera: createDeviceCameraService(),
    files: createDeviceFileService(),
    images: createDeviceImageService(),
    notifications: createDeviceNotificationScheduler(),
    photoLibrary: createDevicePhotoLibrary(),
    sensors: createDeviceSensorService(),
    textRecognizer: createDeviceTextRecognizer(),
  };
}
