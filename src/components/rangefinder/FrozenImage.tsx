import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotateSize } from '../../domain/camera/captureGeometry';
import { useCameraImageSize } from '../../hooks/camera/useCameraImageSize';
import type { CapturedPhoto } from '../../services/camera/CameraService';

/** Shows `photo` exactly where the live image was, however the phone was held. */
export function FrozenImage({ photo }: { photo: CapturedPhoto }): ReactNode {
  const size = rotateSize(useCameraImageSize(), photo.rotationDegrees);
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Image
        source={{ uri: photo.uri }}
        // A cached copy would outlive the deleted capture.
        cachePolicy="none"
        style={[size, { transform: [{ rotate: `${photo.rotationDegrees}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
