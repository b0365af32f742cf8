import { CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeExif } from '../../domain/camera/captureExif';
import { computeRotationDegrees, UPRIGHT_GRAVITY } from '../../domain/camera/captureGeometry';
import { createDeviceImageService } from '../images/createDeviceImageService';
import { replaceWithReducedCopy } from '../images/replaceWithReducedCopy';
import { createDeviceSensorService } from '../sensors/createDeviceSensorService';
import { RECOGNITION_IMAGE_SIDE } from '../textRecognizer/TextRecognizer';
import type { CameraPreviewProps, CapturedPhoto } from './CameraService';

const images = createDeviceImageService();
const sensors = createDeviceSensorService();

export function DeviceCameraPreview({
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraView = useRef<CameraView>(null);
  const latestGravity = useRef(UPRIGHT_GRAVITY);

  useEffect(
    () =>
      sensors.subscribeToGravity((gravity) => {
        latestGravity.current = gravity;
      }),
    [],
  );

  async function takePhoto(): Promise<CapturedPhoto> {
    if (!cameraView.current) throw new Error('Cannot take a photo: CameraView is unmounted');
    const gravity = latestGravity.current;
    const picture = await cameraView.current.takePictureAsync({
      exif: true,
      shutterSound: false,
      // Android then writes the camera's JPEG without decoding it at full size.
      skipProcessing: true,
    });
    const { uri, width, height } = await replaceWithReducedCopy(
      images,
      picture.uri,
      RECOGNITION_IMAGE_SIDE,
    );
    const rotationDegrees = computeRotationDegrees({ width, height }, gravity);
    return { uri, width, height, rotationDegrees, exif: normalizeExif(picture.exif) };
  }

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      ratio="4:3"
      animateShutter={false}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
