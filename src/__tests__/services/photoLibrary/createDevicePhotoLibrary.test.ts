import { Asset } from 'expo-media-library';

import { createDevicePhotoLibrary } from '../../../services/photoLibrary/createDevicePhotoLibrary';

const mockRequestPermissions = jest.fn();
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: (isWriteOnly: boolean) => mockRequestPermissions(isWriteOnly),
}));

const library = createDevicePhotoLibrary();

describe('createDevicePhotoLibrary', () => {
  it('requests write-only access', async () => {
    mockRequestPermissions.mockResolvedValue({ granted: true, canAskAgain: true });

    await library.requestPermission();

    expect(mockRequestPermissions).toHaveBeenCalledWith(true);
  });

  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'askable' },
    { granted: false, canAskAgain: false, expected: 'blocked' },
  ])('reports the permission as $expected', async ({ expected, ...response }) => {
    mockRequestPermissions.mockResolvedValue(response);

    expect(await library.requestPermission()).toBe(expected);
  });

  it('creates an asset from the file', async () => {
    await library.saveImage('file:///cache/piece.jpg');

    expect(Asset.create).toHaveBeenCalledWith('file:///cache/piece.jpg');
  });
});
