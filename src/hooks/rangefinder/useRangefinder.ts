import { useState } from 'react';

import { computeFocalPixels, estimateDistance } from '../../domain/rangefinder/estimateDistance';
import { DEFAULT_HEIGHT_METERS } from '../../domain/rangefinder/lengths';
import { useCamera, type Camera } from '../camera/useCamera';
import { useCameraImageSize } from '../camera/useCameraImageSize';
import { useFocalLength, type FocalLength } from './useFocalLength';
import { useFrozenFrame, type FrozenFrame } from './useFrozenFrame';
import { useIsPhoneTilted } from './useIsPhoneTilted';

/** Each handle starts this fraction of the image's height from its center. */
const INITIAL_HANDLE_OFFSET = 0.144;

export interface Rangefinder {
  camera: Camera;
  focalLength: FocalLength;
  frozenFrame: FrozenFrame;
  /** For a frozen frame, the tilt at which it was captured. */
  isTilted: boolean;
  heightMeters: number;
  setHeightMeters: (meters: number) => void;
  /** Handle offsets are in points below the center of the image, which clipping does not move. */
  topOffset: number;
  setTopOffset: (offset: number) => void;
  bottomOffset: number;
  setBottomOffset: (offset: number) => void;
  /** Null while the focal length is unknown or the subject is too small. */
  distanceMeters: number | null;
  isSubjectTooSmall: boolean;
  hasMovedHandles: boolean;
}

export function useRangefinder(): Rangefinder {
  const camera = useCamera();
  const imageSize = useCameraImageSize();
  const focalLength = useFocalLength(camera);
  const frozenFrame = useFrozenFrame(camera);
  const isTilted = useIsPhoneTilted(
    camera.isReady && !frozenFrame.photo && !frozenFrame.isCapturing,
  );
  const [heightMeters, setHeightMeters] = useState(DEFAULT_HEIGHT_METERS);
  const initialOffset = Math.round(INITIAL_HANDLE_OFFSET * imageSize.height);
  const [topOffset, setTopOffset] = useState(-initialOffset);
  const [bottomOffset, setBottomOffset] = useState(initialOffset);

  const focalPixels =
    focalLength.status === 'known'
      ? computeFocalPixels(focalLength.focalLength35mm, imageSize)
      : null;
  const distanceMeters =
    focalPixels === null
      ? null
      : estimateDistance(heightMeters, focalPixels, bottomOffset - topOffset);

  return {
    camera,
    focalLength,
    frozenFrame,
    isTilted,
    heightMeters,
    setHeightMeters,
    topOffset,
    setTopOffset,
    bottomOffset,
    setBottomOffset,
    distanceMeters,
    isSubjectTooSmall: focalPixels !== null && distanceMeters === null,
    hasMovedHandles: topOffset !== -initialOffset || bottomOffset !== initialOffset,
  };
}
