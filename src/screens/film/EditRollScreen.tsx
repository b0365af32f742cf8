import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { LabFields } from '../../components/film/fields/LabFields';
import { PurchaseFields } from '../../components/film/fields/PurchaseFields';
import { ShootingFields } from '../../components/film/fields/ShootingFields';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { Roll } from '../../domain/rolls/roll';
import { editRollFormSchema, getEditRollFormValues } from '../../domain/rolls/rollForms';
import type { Stock } from '../../domain/stocks/stock';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { formatQuantity } from '../../i18n/filmText';
import type { StackScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editRolls } from '../../store/rollThunks';
import { selectRollById, selectStocksById } from '../../store/selectors';
import { getCalendarDate } from '../../utils/dates';
import { MissingRecordScreen } from '../MissingRecordScreen';

type EditRollProps = StackScreenProps<'EditRoll'>;

function EditRollForm({
  route,
  roll,
  stock,
}: EditRollProps & { roll: Roll; stock: Stock }): ReactNode {
  const { rollIds } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const form = useForm({
    resolver: zodResolver(editRollFormSchema),
    defaultValues: getEditRollFormValues(roll),
  });
  const { submitForm, isSaving } = useFormSubmit(form, async (edit) => {
    await dispatch(editRolls(rollIds, edit));
    showSnackbar(t('film.edit.done'));
  });
  const amount = formatQuantity(t, rollIds.length, roll.format === 'sheet');

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={t('film.edit.title', { amount })} />}
        footer={<AppButton label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      >
        <PurchaseFields
          route={route}
          stock={stock}
          maxPurchaseDate={roll.loadedAt ? getCalendarDate(roll.loadedAt) : undefined}
        />
        {roll.stage !== 'in_stock' && (
          <ShootingFields boxIso={stock.iso} cameraId={roll.cameraId} savedLensId={roll.lensId} />
        )}
        {roll.stage === 'developed' && <LabFields />}
      </Screen>
    </FormProvider>
  );
}

export function EditRollScreen(props: EditRollProps): ReactNode {
  const { rollIds, stockId } = props.route.params;
  const roll = useAppSelector((state) => selectRollById(state, rollIds[0]));
  const stocksById = useAppSelector(selectStocksById);
  const stock = roll && stocksById.get(stockId ?? roll.stockId);
  return roll && stock ? (
    <EditRollForm {...props} roll={roll} stock={stock} />
  ) : (
    <MissingRecordScreen />
  );
}
