import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCameraImageSize } from '../../hooks/camera/useCameraImageSize';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';

interface MeasurementLayoutProps extends PropsWithChildren {
  viewfinder: ReactNode;
  /** The overlays float over `viewfinder`, so that a message never moves the image or a control. */
  topOverlay?: ReactNode;
  /** Receives no touches. */
  bottomOverlay?: ReactNode;
}

/** A viewfinder that takes the height that the controls in `children` leave. */
export function MeasurementLayout({
  viewfinder,
  topOverlay,
  bottomOverlay,
  children,
}: MeasurementLayoutProps): ReactNode {
  const imageSize = useCameraImageSize();
  return (
    <>
      <View style={[styles.viewfinder, { maxHeight: imageSize.height }]}>
        {viewfinder}
        <View style={[styles.overlay, styles.topOverlay]}>{topOverlay}</View>
        <View style={[styles.overlay, styles.bottomOverlay]}>{bottomOverlay}</View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.controls}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, minHeight: 176 },
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md },
  topOverlay: { top: spacing.md, alignItems: 'flex-start', pointerEvents: 'box-none' },
  bottomOverlay: { bottom: spacing.md, pointerEvents: 'none' },
  panel: { flexGrow: 0, marginVertical: 'auto' },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md, gap: spacing.sm },
});
