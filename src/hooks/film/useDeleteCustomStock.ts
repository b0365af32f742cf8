import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Stock } from '../../domain/stocks/stock';
import { deleteCustomStock } from '../../store/customStockThunks';
import { useAppDispatch } from '../../store/hooks';
import { useActionRunner } from '../useActionRunner';
import { useConfirmDeletion } from '../useConfirmDeletion';

/** Returns a function that deletes a custom stock after confirmation, and leaves its screen. */
export function useDeleteCustomStock(): (stock: Stock) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const { runAction } = useActionRunner();

  return ({ id, name }) =>
    runAction(async () => {
      const isConfirmed = await confirmDeletion(
        t('film.delete.title', { name }),
        t('film.custom.deleteMessage'),
      );
      if (!isConfirmed) return;
      await dispatch(deleteCustomStock(id));
      navigation.goBack();
    });
}
