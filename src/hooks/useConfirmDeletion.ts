import { useTranslation } from 'react-i18next';

import { useConfirm } from '../context/DialogContext';

/** Returns a function that asks whether to delete a record. */
export function useConfirmDeletion(): (title: string, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  return (title, message) =>
    confirmAction({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}
