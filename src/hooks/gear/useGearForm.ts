import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findGearModel } from '../../catalog/gearCatalog';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getGearName } from '../../domain/gear/gear';
import {
  BLANK_GEAR_FIELDS,
  gearFormSchema,
  getGearFormValues,
  type GearFields,
  type GearFormValues,
} from '../../domain/gear/gearForms';
import type { ModelChoice } from '../../navigation/routes/gearRoutes';
import type { StackScreenProps } from '../../navigation/types';
import { addGear, editGear } from '../../store/gearThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGearById, selectToday } from '../../store/selectors';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';

type GearForm = UseFormReturn<GearFormValues, unknown, GearFields>;

function applyModelChoice(setValue: GearForm['setValue'], choice: ModelChoice): void {
  const options = { shouldDirty: true, shouldValidate: true };
  if ('customName' in choice) {
    setValue('modelId', null, options);
    setValue('name', choice.customName, options);
    return;
  }
  const model = findGearModel(choice.modelId);
  if (!model) return;
  setValue('modelId', model.id, options);
  setValue('type', model.type, options);
  setValue('brand', model.brand, options);
  setValue('name', model.name, options);
  setValue('format', model.format, options);
  setValue('mount', model.mount ?? '', options);
}

export function useGearForm({
  navigation,
  route,
}: StackScreenProps<'GearForm'>): FormSubmit & { form: GearForm } {
  const { gearId, type = 'camera', format = null, returnTo, modelChoice } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const today = useAppSelector(selectToday);
  const gear = useAppSelector((state) => selectGearById(state, gearId));

  const form = useForm({
    resolver: zodResolver(gearFormSchema),
    defaultValues: getGearFormValues(
      gear ?? { ...BLANK_GEAR_FIELDS, type, format, purchasedAt: today },
    ),
  });

  useEffect(() => {
    if (modelChoice) applyModelChoice(form.setValue, modelChoice);
  }, [form.setValue, modelChoice]);

  async function saveGear(fields: GearFields): Promise<string> {
    if (gearId !== undefined) {
      await dispatch(editGear(gearId, fields));
      return gearId;
    }
    const addedGearId = await dispatch(addGear(fields));
    if (!returnTo) showSnackbar(t('gear.form.added', { name: getGearName(fields) }));
    return addedGearId;
  }

  function leaveScreen(savedGearId: string): void {
    // `merge` keeps the required `rollId` of that route, which the type of `popTo` cannot express.
    if (returnTo) {
      navigation.dispatch(StackActions.popTo(returnTo, { cameraId: savedGearId }, { merge: true }));
    } else {
      navigation.goBack();
    }
  }

  return { form, ...useFormSubmit(form, saveGear, leaveScreen) };
}
