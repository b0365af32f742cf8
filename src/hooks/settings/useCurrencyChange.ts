import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { selectHasRecords } from '../../store/settingsSelectors';
import { updateSettings } from '../../store/settingsThunks';
import { formatMoney } from '../../utils/money';
import { useActionRunner } from '../useActionRunner';

const EXAMPLE_CENTS = 8_000;

/** Returns a function that changes the currency symbol. It asks first when records exist. */
export function useCurrencyChange(onDone: () => void): (currency: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const { runAction } = useActionRunner();
  const currentCurrency = useAppSelector((state) => selectSettings(state).currency);
  const hasRecords = useAppSelector(selectHasRecords);

  const confirmChange = (currency: string): Promise<boolean> =>
    confirmAction({
      title: t('settings.currency.confirmTitle', { currency }),
      message: t('settings.currency.confirmMessage', {
        before: formatMoney(EXAMPLE_CENTS, currentCurrency),
        after: formatMoney(EXAMPLE_CENTS, currency),
      }),
      confirmLabel: t('settings.currency.confirm'),
    });

  return (currency) =>
    runAction(async () => {
      if (currency !== currentCurrency) {
        if (hasRecords && !(await confirmChange(currency))) return;
        await dispatch(updateSettings({ currency }));
      }
      onDone();
    });
}
