import type { PhotoLibrary } from '../../src/services/photoLibrary/PhotoLibrary';
import { FakePhotoLibrary } from '../../test/fakes/FakePhotoLibrary';
import { downloadFile } from './downloadFile';

/** With `photos=full` the save after this many fails; with `photos=pending` it never settles. */
const SUCCESSFUL_SAVE_COUNT = 2;

/** Saves each image as a download. Reads `photos=denied|full|pending`. */
export function createPreviewPhotoLibrary(parameters: URLSearchParams): PhotoLibrary {
  const mode = parameters.get('photos');
  const library = new FakePhotoLibrary();
  if (mode === 'denied') library.permission = 'blocked';
  if (mode === 'full') library.capacity = SUCCESSFUL_SAVE_COUNT;

  return {
    requestPermission: library.requestPermission,
    saveImage: async (uri) => {
      if (mode === 'pending' && library.savedUris.length === SUCCESSFUL_SAVE_COUNT) {
        await new Promise(() => undefined);
      }
      await library.saveImage(uri);
      downloadFile(uri, `photo-${library.savedUris.length}.jpg`);
    },
  };
}
