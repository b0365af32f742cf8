import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { RelativePoint } from '../../domain/camera/captureGeometry';
import { SPOT_RELATIVE_SIZE } from '../../domain/exposure/meterReading';
import { useCameraImageSize } from '../../hooks/camera/useCameraImageSize';
import { radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { viewfinderColors } from '../../styles/toolColors';

const IMAGE_CENTER = { x: 0.5, y: 0.5 };

interface SpotOverlayProps {
  spot: RelativePoint | null;
  onSelect: (spot: RelativePoint) => void;
}

/** Covers the whole camera image: it receives taps, and circles the metered square. */
export function SpotOverlay({ spot, onSelect }: SpotOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, height } = useCameraImageSize();
  const diameter = Math.SQRT2 * SPOT_RELATIVE_SIZE * width;

  const tap = Gesture.Tap()
    .withTestId('spot-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onSelect({ x: x / width, y: y / height }));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={t('meter.meterCenter')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onSelect(IMAGE_CENTER)}
        style={StyleSheet.absoluteFill}
      >
        {spot && (
          <View
            style={[
              styles.ring,
              { left: spot.x * width - diameter / 2, top: spot.y * height - diameter / 2 },
              { width: diameter, height: diameter, borderColor: colors.accent },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1px ${viewfinderColors.outline}`,
  },
});
