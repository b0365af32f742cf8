import type { SqlConnection } from '../database/SqlConnection';
import type { Preferences } from '../domain/settings/preferences';
import type { DeviceLocale } from '../domain/settings/settings';
import type { CameraService } from './camera/CameraService';
import type { FileService } from './files/FileService';
import type { ImageService } from './images/ImageService';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { PhotoLibrary } from './photoLibrary/PhotoLibrary';
import type { SensorService } from './sensors/SensorService';
import type { TextRecognizer } from './textRecognizer/TextRecognizer';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'error';

/** Everything that the app needs from a device. An entry point builds it and passes it to `App`. */
export interface AppServices {
  openDatabase: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  getNow: () => Date;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  playHaptic: (effect: HapticEffect) => void;
  /** Queues `message` for the screen reader. */
  announceMessage: (message: string) => void;
  /** Applies to the keyboard, the pickers and the share sheet. */
  setNativeThemeMode: (themeMode: Preferences['themeMode']) => void;
  openSystemSettings: () => Promise<void>;
  readClipboardText: () => Promise<string>;
  camera: CameraService;
  files: FileService;
  images: ImageService;
  notifications: NotificationScheduler;
  photoLibrary: PhotoLibrary;
  sensors: SensorService;
  textRecognizer: TextRecognizer;
}
