import { useWindowDimensions } from 'react-native';

import type { Size } from '../../domain/camera/captureGeometry';

/** The size in points of the whole 3:4 camera image, including any part that the viewfinder clips. */
export function useCameraImageSize(): Size {
  const { width } = useWindowDimensions();
  return { width, height: (width * 4) / 3 };
}
