import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canLogFrame } from '../../domain/frames/frameLog';
import type { Roll } from '../../domain/rolls/roll';
import { useLogFrame } from '../../hooks/film/useLogFrame';
import { useAppSelector } from '../../store/hooks';
import { selectFrameCount } from '../../store/selectors';
import { useAppTheme } from '../../styles/theme';
import { CardButton } from '../common/CardButton';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { ItemCard } from '../common/ItemCard';
import { FrameProgress } from './FrameProgress';

/** The frame log's entry on roll detail. Progress shows only once a frame is logged. */
export function FrameLogCard({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const logFrame = useLogFrame();
  const frameCount = useAppSelector((state) => selectFrameCount(state, roll.id));
  if (roll.stage !== 'loaded' && frameCount === 0) return null;

  const exposures = roll.exposures ?? frameCount;
  const isLoggable = canLogFrame(roll, frameCount);
  return (
    <ItemCard
      cover={
        <View style={styles.icon}>
          <DecorativeIcon name="notebook-outline" color={colors.primary} />
        </View>
      }
      title={t('frames.title')}
      subtitle={
        frameCount > 0 ? t('frames.progress', { frameCount, exposures }) : t('frames.optional')
      }
      badges={frameCount > 0 && <FrameProgress frameCount={frameCount} exposures={exposures} />}
      trailing={!isLoggable && <DecorativeIcon name="chevron-right" />}
      action={
        isLoggable && (
          <CardButton
            label={t('frames.log', { frameNumber: frameCount + 1 })}
            onPress={() => logFrame(roll.id)}
          />
        )
      }
      onPress={() => navigation.navigate('FrameLog', { rollId: roll.id })}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: 6 },
});
