import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import type { Stock } from '../../domain/stocks/stock';
import { deleteCustomStock } from '../../store/customStockThunks';
import { useAppDispatch } from '../../store/hooks';
import { useActionRunner } from '../useActionRunner';

/** Returns a function that deletes a custom stock after confirmation, and leaves its screen. */
export function useDeleteCustomStock(): (stock: Stock) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const { runAction } = useActionRunner();

  return ({ id, name }) =>
    runAction(async () => {
      const isConfirmed = await confirmAction({
        title: t('film.delete.title', { name }),
        message: t('film.custom.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatch(deleteCustomStock(id));
      navigation.goBack();
    });
}
