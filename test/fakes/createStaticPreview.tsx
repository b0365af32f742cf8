import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraSession } from '../../src/services/camera/CameraService';

/**
 * Creates a camera preview that shows a still image. `openSession` returns null for a camera that
 * fails to start. The test id is "camera-preview", or "camera-preview-torch" with the torch on.
 */
export function createStaticPreview(
  imageUri: string,
  openSession: () => CameraSession | null,
): ComponentType<CameraPreviewProps> {
  return function StaticPreview({ isTorchOn, onReady, onError }): ReactNode {
    const startCamera = useEffectEvent(() => {
      const session = openSession();
      if (session) onReady(session);
      else onError();
    });
    useEffect(() => startCamera(), []);

    return (
      <Image
        testID={isTorchOn ? 'camera-preview-torch' : 'camera-preview'}
        source={{ uri: imageUri }}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}
