import { render } from '@testing-library/react-native';
import sharp from 'sharp';

import type { PixelRegion, RotationDegrees } from '../../../domain/camera/captureGeometry';
import type { CapturedPhoto } from '../../../services/camera/CameraService';
import { createDeviceCameraService } from '../../../services/camera/createDeviceCameraService';
import { meterCapture } from '../../../services/camera/meterCapture';

const mockFiles = new Map<string, Buffer>();
const mockTakePicture = jest.fn();
let mockGravity = { x: 0, y: -1, z: 0 };

/** Implements the manipulator with sharp. Like the native one, it applies the EXIF orientation. */
function mockManipulate(uri: string) {
  const image = sharp(mockFiles.get(uri)).autoOrient();
  async function saveAsync({ compress }: { compress: number }) {
    const { data, info } = await image
      .jpeg({ quality: compress * 100 })
      .toBuffer({ resolveWithObject: true });
    mockFiles.set(`${uri}.jpg`, data);
    return { uri: `${uri}.jpg`, width: info.width, height: info.height };
  }
  return {
    crop({ originX: left, originY: top, width, height }: PixelRegion) {
      image.extract({ left, top, width, height });
      return this;
    },
    resize(size: { width: number }) {
      image.resize(size);
      return this;
    },
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => new Uint8Array(mockFiles.get(uri)!),
    delete: () => {
      if (!mockFiles.delete(uri)) throw new Error(`No file exists at ${uri}`);
    },
  })),
}));
jest.mock('../../../services/sensors/createDeviceSensorService', () => ({
  createDeviceSensorService: () => ({
    subscribeToGravity: (listener: jest.Mock) => void listener(mockGravity),
  }),
}));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    }),
    requestCameraPermissionsAsync: async () => ({
      status: 'denied',
      granted: false,
      canAskAgain: false,
    }),
  },
  CameraView: class extends require('react').Component {
    takePictureAsync = mockTakePicture;
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  },
}));

const FRAME_EV100 = 12;
const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
/** The viewfinder's image, row by row: each patch's sRGB level and its stops from middle gray. */
const GRAY_PATCHES = [
  { level: 41, stops: -3 },
  { level: 60, stops: -2 },
  { level: 85, stops: -1 },
  { level: 118, stops: 0 },
  { level: 162, stops: 1 },
  { level: 221, stops: 2 },
];
const POSE_BY_ROTATION = {
  0: { orientation: 6, gravity: { x: 0, y: -1, z: 0 } },
  90: { orientation: 1, gravity: { x: -1, y: 0, z: 0 } },
  180: { orientation: 8, gravity: { x: 0, y: 1, z: 0 } },
  270: { orientation: 3, gravity: { x: 1, y: 0, z: 0 } },
};

const camera = createDeviceCameraService();

/** The sensor is fixed in landscape: the phone's pose changes the orientation tag, not the pixels. */
async function photographPatches(rotationDegrees: RotationDegrees): Promise<CapturedPhoto> {
  const { orientation, gravity } = POSE_BY_ROTATION[rotationDegrees];
  const levels = Buffer.from(GRAY_PATCHES.map(({ level }) => level));
  const view = await sharp(levels, { raw: { width: COLUMN_COUNT, height: ROW_COUNT, channels: 1 } })
    .resize(300, 400, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
  const uri = 'file:///cache/Camera/original.jpg';
  mockFiles.set(uri, await sharp(view).rotate(270).withMetadata({ orientation }).jpeg().toBuffer());
  mockGravity = gravity;
  mockTakePicture.mockResolvedValue({
    uri,
    exif: { FNumber: 2, ExposureTime: 1 / 1024, ISOSpeedRatings: [100] },
  });

  const onReady = jest.fn();
  render(<camera.Preview isTorchOn={false} onReady={onReady} onError={jest.fn()} />);
  return onReady.mock.lastCall[0].takePhoto();
}

beforeEach(() => mockFiles.clear());

it.each([0, 90, 180, 270] as const)(
  'meters each gray patch within a tenth of a stop at a rotation of %d°',
  async (rotationDegrees) => {
    for (const [index, { stops }] of GRAY_PATCHES.entries()) {
      const x = ((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT;
      const y = (Math.floor(index / COLUMN_COUNT) + 0.5) / ROW_COUNT;

      const reading = await meterCapture(camera, await photographPatches(rotationDegrees), {
        x,
        y,
      });

      expect(reading).toEqual({
        status: 'measured',
        ev100: expect.closeTo(FRAME_EV100 + stops, 1),
      });
    }
  },
);

it('captures silently, with EXIF', async () => {
  await photographPatches(0);
  expect(mockTakePicture.mock.lastCall[0]).toMatchObject({ exif: true, shutterSound: false });
});

it('returns an upright landscape photo from a phone on its side', async () => {
  expect(await photographPatches(90)).toMatchObject({
    width: 1600,
    height: 1200,
    rotationDegrees: 90,
  });
});

it('leaves no file after a spot reading', async () => {
  await meterCapture(camera, await photographPatches(0), { x: 0, y: 1 });
  expect([...mockFiles.keys()]).toEqual([]);
});

it('ignores the deletion of a missing capture', async () => {
  await expect(camera.deleteCapture('file:///missing.jpg')).resolves.toBeUndefined();
});

it('can ask when Android reports "denied" before the first prompt', async () => {
  expect(await camera.getPermission()).toBe('askable');
});

it('reports a final refusal as blocked', async () => {
  expect(await camera.requestPermission()).toBe('blocked');
});
