import type { AppServices } from '../src/services/AppServices';
import { systemServices } from '../src/services/systemServices';
import { openPreviewDatabase } from './openPreviewDatabase';
import { createPreviewCameraService } from './standIns/createPreviewCameraService';
import { createPreviewFileService } from './standIns/createPreviewFileService';
import { createPreviewImageService } from './standIns/createPreviewImageService';
import { createPreviewNotificationScheduler } from './standIns/createPreviewNotificationScheduler';
import { createPreviewPhotoLibrary } from './standIns/createPreviewPhotoLibrary';
import { createPreviewSensorService } from './standIns/createPreviewSensorService';
import { createPreviewTextRecognizer } from './standIns/createPreviewTextRecognizer';

/** Uses the real service where it runs in a browser. docs/development.md lists the `parameters`. */
export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const languageCode = parameters.get('language') ?? systemServices.getDeviceLocale().languageCode;
  // A browser reports no currency.
  const locale = { languageCode, currencySymbol: languageCode === 'zh' ? '¥' : '$' };

  return {
    ...systemServices,
    openDatabase: () => openPreviewDatabase(parameters, locale),
    getDeviceLocale: () => locale,
    playHaptic: () => undefined,
    announceMessage: () => undefined,
    setNativeThemeMode: () => undefined,
    openSystemSettings: async () => console.info('A phone opens the system settings here.'),
    camera: createPreviewCameraService(parameters),
    files: createPreviewFileService(parameters),
    images: createPreviewImageService(parameters),
    notifications: createPreviewNotificationScheduler(parameters),
    photoLibrary: createPreviewPhotoLibrary(parameters),
    sensors: createPreviewSensorService(parameters),
    textRecognizer: createPreviewTextRecognizer(parameters),
  };
}
