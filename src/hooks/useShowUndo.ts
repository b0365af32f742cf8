import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SnackbarAction } from '../components/common/AppSnackbar';
import { useServices } from '../context/ServicesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useActionRunner } from './useActionRunner';

type ShowUndo = (
  message: string,
  undoAction: () => Promise<unknown>,
  nextAction?: SnackbarAction,
) => void;

/** Reports a completed, reversible action with a haptic and a snackbar that offers Undo. */
export function useShowUndo(): ShowUndo {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();

  return useCallback<ShowUndo>(
    (message, undoAction, nextAction) => {
      const undo: SnackbarAction = {
        label: t('common.undo'),
        onPress: () => runAction(undoAction),
      };
      playHaptic('success');
      showSnackbar(message, nextAction ? [nextAction, undo] : [undo]);
    },
    [playHaptic, runAction, showSnackbar, t],
  );
}
