import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Roll } from '../../domain/rolls/roll';
import { useNextStep } from '../../hooks/film/useNextStep';
import { useUndoLastStep } from '../../hooks/film/useUndoLastStep';
import { spacing } from '../../styles/metrics';
import { AppButton } from '../common/AppButton';
import { DoubleTapGuard } from '../common/DoubleTapGuard';

const ICON_BY_STEP = {
  loaded: 'camera-plus-outline',
  finished: 'flag-checkered',
  developed: 'flask-outline',
};

export function RollStepButtons({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const nextStep = useNextStep(roll);
  const undoLastStep = useUndoLastStep(roll);

  return (
    <DoubleTapGuard content={roll} style={styles.buttons}>
      {nextStep && (
        <AppButton
          icon={ICON_BY_STEP[nextStep.step]}
          label={t(`film.stepActions.${nextStep.step}`)}
          onPress={nextStep.startStep}
        />
      )}
      {roll.stage !== 'in_stock' && (
        <AppButton
          variant="text"
          icon="undo"
          label={t('film.undo.action')}
          onPress={undoLastStep}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
});
