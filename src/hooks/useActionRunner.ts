import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { RuleError } from '../domain/RuleError';

interface ActionRunner {
  /** `failureMessage` replaces the default text, which says that a save failed. */
  runAction: (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;
  isRunning: boolean;
}

/** Runs a user's action. It ignores taps while one is running, and shows a failure in a snackbar. */
export function useActionRunner(): ActionRunner {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const showSnackbar = useShowSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State alone is not enough: a second tap can arrive before the next render.
  const isLocked = useRef(false);

  const runAction = useCallback<ActionRunner['runAction']>(
    async (action, failureMessage = t('errors.saveFailed')) => {
      if (isLocked.current) return;
      isLocked.current = true;
      setIsRunning(true);
      Keyboard.dismiss();
      try {
        await action();
      } catch (error) {
        playHaptic('error');
        showSnackbar(error instanceof RuleError ? t(`errors.${error.code}`) : failureMessage);
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
    [playHaptic, showSnackbar, t],
  );

  return { runAction, isRunning };
}
