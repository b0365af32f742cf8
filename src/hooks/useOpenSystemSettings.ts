import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useActionRunner } from './useActionRunner';

/** Returns a function that opens the app's page in the system settings, and reports a failure. */
export function useOpenSystemSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { runAction } = useActionRunner();

  return () => runAction(openSystemSettings, t('errors.settingsFailed'));
}
