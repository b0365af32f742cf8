import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGearName, type Gear } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import {
  loadRollFormSchema,
  type LoadDetails,
  type LoadRollFormValues,
} from '../../domain/rolls/rollForms';
import { suggestExposureCount } from '../../domain/rolls/suggestExposureCount';
import { getFilmType } from '../../domain/stocks/filmType';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadRoll, undoRollStep } from '../../store/rollThunks';
import { selectStock, selectToday } from '../../store/selectors';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';
import { useShowUndo } from '../useShowUndo';

interface LoadRollForm extends FormSubmit {
  form: UseFormReturn<LoadRollFormValues, unknown, LoadDetails>;
}

export function useLoadRollForm(roll: Roll, camera: Gear): LoadRollForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const today = useAppSelector(selectToday);
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const suggestedCount = suggestExposureCount(camera.format, roll.format, getFilmType(stock));

  const form = useForm({
    resolver: zodResolver(loadRollFormSchema),
    defaultValues: { exposures: suggestedCount, exposureIndex: '', lensId: null, date: today },
  });
  const { resetField } = form;

  // A camera of another frame size changes the count.
  useEffect(
    () => resetField('exposures', { defaultValue: suggestedCount }),
    [resetField, suggestedCount],
  );

  const submit = useFormSubmit(form, async (details) => {
    await dispatch(loadRoll(roll.id, { ...details, cameraId: camera.id }));
    showUndo(t('film.load.done', { camera: getGearName(camera) }), () =>
      dispatch(undoRollStep(roll.id, 'loaded')),
    );
  });

  return { form, ...submit };
}
