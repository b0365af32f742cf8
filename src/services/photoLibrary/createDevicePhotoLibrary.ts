import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { getPermissionState } from '../permissionState';
import type { PhotoLibrary } from './PhotoLibrary';

const IS_WRITE_ONLY = true;

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    requestPermission: async () => getPermissionState(await requestPermissionsAsync(IS_WRITE_ONLY)),
    saveImage: async (uri) => {
      await Asset.create(uri);
    },
  };
}
