import { useWindowDimensions } from 'react-native';

import type { ImageSize } from '../../domain/split/imageSize';

/** The size in points of the whole 3:4 camera image, including any part that the viewfinder clips. */
export function useCameraImageSize(): ImageSize {
  const { width } = useWindowDimensions();
  return { width, height: (width * 4) / 3 };
}
