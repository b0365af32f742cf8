import type { PermissionState } from '../permissionState';

/** Add-only access to the user's photos. */
export interface PhotoLibrary {
  /** Shows the system prompt when that is possible. */
  requestPermission: () => Promise<PermissionState>;
  /** Copies the file at `uri` into the library. */
  saveImage: (uri: string) => Promise<void>;
}
