import type { PermissionState } from '../../src/services/permissionState';
import type { PhotoLibrary } from '../../src/services/photoLibrary/PhotoLibrary';

export class FakePhotoLibrary implements PhotoLibrary {
  permission: PermissionState = 'granted';
  /** Saving fails once the library holds this many images. */
  capacity = Infinity;
  readonly savedUris: string[] = [];

  requestPermission = async (): Promise<PermissionState> => this.permission;

  saveImage = async (uri: string): Promise<void> => {
    if (this.permission !== 'granted') {
      throw new Error(`Cannot save ${uri}: permission is "${this.permission}"`);
    }
    if (this.savedUris.length >= this.capacity) {
      throw new Error(`Cannot save ${uri}: capacity of ${this.capacity} is reached`);
    }
    this.savedUris.push(uri);
  };
}
