import { createDeviceImageService } from '../../src/services/images/createDeviceImageService';
import type { ImageService } from '../../src/services/images/ImageService';
import { downloadFile } from './downloadFile';

/** Uses the real picker and manipulator, and shares as a download. Reads `share=failing`. */
export function createPreviewImageService(parameters: URLSearchParams): ImageService {
  return {
    ...createDeviceImageService(),
    shareImage: async (uri) => {
      if (parameters.get('share') === 'failing') throw new Error('Preview failure: share=failing');
      downloadFile(uri, 'shared.jpg');
    },
    deleteImage: (uri) => URL.revokeObjectURL(uri),
  };
}
