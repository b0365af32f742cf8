import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { createDeviceImageService } from '../../../services/images/createDeviceImageService';

const PICKED_URI = 'file:///cache/ImagePicker/strip.heic';
const PIECE_URI = 'file:///cache/ImageManipulator/piece.jpg';
const RECT = { originX: 0, originY: 500, width: 1000, height: 1333 };

const mockUnreleasedObjects = new Set<object>();
const mockDeleteFile = jest.fn();
const mockSave = jest.fn();
const mockCrop = jest.fn().mockReturnThis();

function mockSharedObject(members: object): object {
  const sharedObject: object = {
    ...members,
    release: () => mockUnreleasedObjects.delete(sharedObject),
  };
  mockUnreleasedObjects.add(sharedObject);
  return sharedObject;
}

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () =>
      mockSharedObject({
        crop: mockCrop,
        renderAsync: async () =>
          mockSharedObject({ width: 1000, height: 5000, saveAsync: mockSave }),
      }),
  },
}));

const images = createDeviceImageService();

beforeEach(() => {
  jest.clearAllMocks();
  mockUnreleasedObjects.clear();
  mockSave.mockResolvedValue({ uri: PIECE_URI });
});

describe('createDeviceImageService', () => {
  it('returns the picked file with its size', async () => {
    const asset = { uri: PICKED_URI, width: 1000, height: 5000 };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await images.pickImage()).toEqual(asset);
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await images.pickImage()).toBeNull();
  });

  it('writes a crop as a JPEG', async () => {
    const image = await images.decodeImage(PICKED_URI);

    expect(await image.writeCrop(RECT)).toBe(PIECE_URI);
    expect(mockCrop).toHaveBeenCalledWith(RECT);
    expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.95 });
  });

  it('releases every native object, also after a failed write', async () => {
    mockSave.mockRejectedValueOnce(new Error('No space left on device'));
    const image = await images.decodeImage(PICKED_URI);

    await expect(image.writeCrop(RECT)).rejects.toThrow('No space');
    await image.writeCrop(RECT);
    image.releasePixels();

    expect(mockUnreleasedObjects.size).toBe(0);
  });

  it('keeps a file after sharing it', async () => {
    await images.shareImage(PIECE_URI);

    expect(shareAsync).toHaveBeenCalledWith(PIECE_URI, expect.anything());
    expect(mockDeleteFile).not.toHaveBeenCalled();
  });

  it('ignores a file that the system has already deleted', () => {
    mockDeleteFile.mockImplementationOnce(() => {
      throw new Error('File does not exist');
    });

    images.deleteImage(PIECE_URI);

    expect(mockDeleteFile).toHaveBeenCalledWith(PIECE_URI);
  });
});
