import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { darkTheme } from '../../styles/theme';
import { AppBar, type AppBarAction } from '../common/AppBar';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface CameraScreenProps extends PropsWithChildren {
  title: string;
  actions?: AppBarAction[];
  footer?: ReactNode;
  /** A way to continue without the camera, offered while the permission is not granted. */
  deniedAction?: ComponentProps<typeof EmptyState>['secondaryAction'];
  /** False while the content works without the camera; it is then shown whatever the permission. */
  isCameraRequired?: boolean;
}

/** An always-dark screen that shows its content, actions and footer once the camera is permitted. */
export function CameraScreen({
  title,
  actions,
  footer,
  deniedAction,
  isCameraRequired = true,
  children,
}: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { status, requestPermission } = useCameraPermission();
  const isContentShown = status === 'granted' || !isCameraRequired;

  const actionByStatus = {
    notAsked: { label: t('tools.camera.continue'), onPress: requestPermission },
    denied: {
      label: t('common.openSettings'),
      icon: 'cog-outline',
      onPress: openSystemSettings,
    },
  };

  return (
    <ThemeProvider theme={darkTheme}>
      <Screen
        header={<AppBar title={title} actions={isContentShown ? actions : []} />}
        footer={isContentShown && footer}
      >
        {isContentShown && children}
        {!isContentShown && status !== 'checking' && (
          <EmptyState
            illustration="camera"
            title={t(`tools.camera.${status}.title`)}
            message={t(`tools.camera.${status}.message`)}
            action={actionByStatus[status]}
            secondaryAction={deniedAction}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
