import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Frame } from '../../domain/frames/frame';
import type { Roll } from '../../domain/rolls/roll';
import { useFrames } from '../../hooks/film/useFrames';
import { AppBar } from '../common/AppBar';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface FrameLoaderProps {
  roll: Roll;
  title: string;
  renderScreen: (frames: Frame[]) => ReactNode;
}

/** Shows a loading or an error screen until the frames of `roll` are read. */
export function FrameLoader({ roll, title, renderScreen }: FrameLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { frameQuery, retryQuery } = useFrames(roll);
  if (frameQuery.status === 'ready') return renderScreen(frameQuery.frames);

  return (
    <Screen header={<AppBar title={title} />}>
      {frameQuery.status === 'loading' ? (
        <ActivityIndicator aria-label={t('frames.loading')} style={styles.indicator} />
      ) : (
        <EmptyState
          illustration="error"
          title={t('frames.loadFailedTitle')}
          message={t('frames.loadFailedMessage')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: retryQuery }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
