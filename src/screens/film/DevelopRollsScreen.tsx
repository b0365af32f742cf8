import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { SecondaryText } from '../../components/common/SecondaryText';
import { LabFields } from '../../components/film/fields/LabFields';
import { RollCard } from '../../components/film/RollCard';
import { TotalSummary } from '../../components/film/TotalSummary';
import { DateField } from '../../components/forms/DateField';
import { filterByIds } from '../../domain/collection';
import { developFormSchema } from '../../domain/rolls/rollForms';
import { findEarliestDevelopmentDate } from '../../domain/rolls/stepDates';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useShowUndo } from '../../hooks/useShowUndo';
import { formatFilmCount } from '../../i18n/filmText';
import type { StackScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { developRolls, undoDevelopment } from '../../store/rollThunks';
import { selectRolls, selectToday } from '../../store/selectors';

const MAX_CARD_COUNT = 3;

export function DevelopRollsScreen({ route }: StackScreenProps<'DevelopRolls'>): ReactNode {
  const { rollIds } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const today = useAppSelector(selectToday);
  const allRolls = useAppSelector(selectRolls);
  const rolls = useMemo(() => filterByIds(allRolls, rollIds), [allRolls, rollIds]);
  const amount = formatFilmCount(t, rolls);

  const form = useForm({
    resolver: zodResolver(developFormSchema),
    defaultValues: { lab: '', devCostCents: '', devNote: '', date: today },
  });
  const costText = useWatch({ control: form.control, name: 'devCostCents' });
  const { submitForm, isSaving } = useFormSubmit(form, async (development) => {
    await dispatch(developRolls(rollIds, development));
    showUndo(t('film.develop.done', { amount }), () => dispatch(undoDevelopment(rollIds)));
  });

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={t('film.developedAndScanned')} />}
        footer={
          <>
            {rolls.length > 1 && (
              <TotalSummary quantity={rolls.length} amount={amount} priceText={costText} />
            )}
            <AppButton
              label={t('film.stepActions.developed')}
              isLoading={isSaving}
              onPress={submitForm}
            />
          </>
        }
      >
        {rolls.slice(0, MAX_CARD_COUNT).map((roll) => (
          <RollCard key={roll.id} roll={roll} isStatic />
        ))}
        {rolls.length > MAX_CARD_COUNT && (
          <SecondaryText>
            {t('film.develop.more', { total: rolls.length - MAX_CARD_COUNT })}
          </SecondaryText>
        )}
        <LabFields>
          <DateField
            name="date"
            label={t('film.fields.developedAt')}
            minDate={findEarliestDevelopmentDate(rolls, today)}
          />
        </LabFields>
      </Screen>
    </FormProvider>
  );
}
