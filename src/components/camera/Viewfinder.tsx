import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { Camera } from '../../hooks/camera/useCamera';
import { useCameraImageSize } from '../../hooks/camera/useCameraImageSize';
import { useIsScreenVisible } from '../../hooks/camera/useIsScreenVisible';
import { useAppTheme } from '../../styles/theme';
import { ViewfinderMessage } from './ViewfinderMessage';

/** Android reports no error for a camera that another app holds; it only never becomes ready. */
const START_TIMEOUT_MS = 10_000;

interface ViewfinderProps extends PropsWithChildren {
  camera: Camera;
  isTorchOn?: boolean;
  /** Covers the whole 3:4 image, whereas `children` cover its visible part. */
  imageOverlay?: ReactNode;
}

/** The full-width 3:4 camera image. In a shorter space, its top and bottom are clipped equally. */
export function Viewfinder({
  camera: { status, setState },
  isTorchOn = false,
  imageOverlay,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { Preview } = useServices().camera;
  const imageSize = useCameraImageSize();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    return () => setState({ status: 'starting' });
  }, [isVisible, setState]);

  useEffect(() => {
    if (!isVisible || status !== 'starting') return undefined;
    const timer = setTimeout(() => setState({ status: 'unavailable' }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isVisible, setState, status]);

  if (status === 'unavailable') {
    return (
      <View style={[styles.viewfinder, { height: imageSize.height }]}>
        <ViewfinderMessage
          icon="camera-off-outline"
          title={t('tools.camera.unavailable.title')}
          message={t('tools.camera.unavailable.message')}
          action={{ label: t('common.retry'), onPress: () => setState({ status: 'starting' }) }}
        />
      </View>
    );
  }

  return (
    <View style={[styles.viewfinder, { height: imageSize.height, backgroundColor: colors.scrim }]}>
      <View style={imageSize}>
        {isVisible && (
          <Preview
            isTorchOn={isTorchOn && status === 'ready'}
            onReady={(session) => setState({ status: 'ready', session })}
            onError={() => setState({ status: 'unavailable' })}
          />
        )}
        {status === 'starting' && (
          <ActivityIndicator
            aria-label={t('tools.camera.starting')}
            color={colors.onSurface}
            style={StyleSheet.absoluteFill}
          />
        )}
        {imageOverlay}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center', overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
});
