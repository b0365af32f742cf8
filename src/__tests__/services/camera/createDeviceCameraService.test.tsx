import { render } from '@testing-library/react-native';
import sharp from 'sharp';

import type { RotationDegrees } from '../../../domain/camera/captureGeometry';
import type { CapturedPhoto } from '../../../services/camera/CameraService';
import { createDeviceCameraService } from '../../../services/camera/createDeviceCameraService';
import { meterCapture } from '../../../services/camera/meterCapture';
import type { DecodedImage } from '../../../services/images/ImageService';

const mockFiles = new Map<string, Buffer>();
const mockTakePicture = jest.fn();
let mockGravity = { x: 0, y: -1, z: 0 };

/** Like the native manipulator, sharp applies the EXIF orientation as it decodes. */
async function mockDecodeImage(uri: string): Promise<DecodedImage> {
  const image = sharp(mockFiles.get(uri)).autoOrient();
  async function writeJpeg(pipeline: typeof image): Promise<string> {
    mockFiles.set(`${uri}.jpg`, await pipeline.jpeg({ quality: 95 }).toBuffer());
    return `${uri}.jpg`;
  }
  return {
    ...(await image.metadata()).autoOrient,
    writeCrop: ({ originX: left, originY: top, width, height }) =>
      writeJpeg(image.extract({ left, top, width, height })),
    writeResizedCopy: (size) => writeJpeg(image.resize(size)),
    releasePixels: jest.fn(),
  };
}

jest.mock('../../../services/images/createDeviceImageService', () => ({
  createDeviceImageService: () => ({
    decodeImage: (uri: string) => mockDecodeImage(uri),
    deleteImage: (uri: string) => mockFiles.delete(uri),
  }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => new Uint8Array(mockFiles.get(uri)!) })),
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
    width: 400,
    height: 300,
    rotationDegrees: 90,
  });
});

it('leaves no file after a spot reading', async () => {
  await meterCapture(camera, await photographPatches(0), { x: 0, y: 1 });
  expect([...mockFiles.keys()]).toEqual([]);
});

it('can ask when Android reports "denied" before the first prompt', async () => {
  expect(await camera.getPermission()).toBe('askable');
});

it('reports a final refusal as blocked', async () => {
  expect(await camera.requestPermission()).toBe('blocked');
});
