import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Roll } from '../../domain/rolls/roll';
import {
  hasReachedStage,
  INSTANT_FIELD_BY_STEP,
  ROLL_STEPS,
  type RollStep,
} from '../../domain/rolls/stageFields';
import { getStepDateRange } from '../../domain/rolls/stepDates';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setStepDate } from '../../store/rollThunks';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { getCalendarDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Card } from '../common/Card';
import { CalendarDialog } from '../forms/CalendarDialog';
import { TimelineRow } from './TimelineRow';

export function RollTimeline({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { runAction } = useActionRunner();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [editedStep, setEditedStep] = useState<RollStep | null>(null);

  const formatKnownPrice = (cents: number | null): string | false =>
    cents !== null && formatPrice(cents);
  const steps = {
    loaded: { title: t('stages.loaded'), facts: [roll.cameraName] },
    finished: { title: t('stages.finished'), facts: [] },
    developed: {
      title: t('film.developedAndScanned'),
      facts: [roll.lab, formatKnownPrice(roll.devCostCents)],
    },
  };

  function getStepDate(step: RollStep): string | null {
    const instant = roll[INSTANT_FIELD_BY_STEP[step]];
    return instant && getCalendarDate(instant);
  }

  return (
    <Card style={styles.card}>
      <TimelineRow
        title={t('film.detail.bought')}
        detail={joinFacts([
          roll.purchasedAt && formatDate(roll.purchasedAt),
          formatKnownPrice(roll.unitPriceCents),
        ])}
        isReached
        isNextReached={hasReachedStage(roll, 'loaded')}
      />
      {ROLL_STEPS.map((step, index) => {
        const nextStep = ROLL_STEPS[index + 1];
        return (
          <TimelineRow
            key={step}
            title={steps[step].title}
            detail={joinFacts([formatDate(getStepDate(step)), ...steps[step].facts])}
            isReached={hasReachedStage(roll, step)}
            isNextReached={nextStep && hasReachedStage(roll, nextStep)}
            onChangeDate={() => setEditedStep(step)}
          />
        );
      })}
      {editedStep && (
        <CalendarDialog
          title={steps[editedStep].title}
          date={getStepDate(editedStep)}
          {...getStepDateRange(roll, editedStep, today)}
          onChange={(date) => runAction(() => dispatch(setStepDate(roll.id, editedStep, date)))}
          onDismiss={() => setEditedStep(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingRight: spacing.xs },
});
