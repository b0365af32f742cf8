import type { AppServices } from '../../src/services/AppServices';
import { createFakeStoreServices } from '../createTestStore';
import { FakeCameraService } from './FakeCameraService';
import { FakeFileService } from './FakeFileService';
import { FakeImageService } from './FakeImageService';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeSensorService } from './FakeSensorService';
import { FakeTextRecognizer } from './FakeTextRecognizer';

export function createFakeServices() {
  return {
    ...createFakeStoreServices(),
    playHaptic: jest.fn(),
    announceMessage: jest.fn(),
    setNativeThemeMode: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    readClipboardText: jest.fn(async () => ''),
    camera: new FakeCameraService(),
    files: new FakeFileService(),
    images: new FakeImageService(),
    photoLibrary: new FakePhotoLibrary(),
    sensors: new FakeSensorService(),
    textRecognizer: new FakeTextRecognizer(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
