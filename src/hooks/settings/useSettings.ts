import type { Settings } from '../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/settingsThunks';
import { useActionRunner } from '../useActionRunner';

interface SettingsControls {
  settings: Settings;
  /** The currency has its own confirmation, in `useCurrencyChange`. */
  changeSettings: (changes: Partial<Omit<Settings, 'currency'>>) => Promise<void>;
}

export function useSettings(): SettingsControls {
  const dispatch = useAppDispatch();
  const { runAction } = useActionRunner();
  return {
    settings: useAppSelector(selectSettings),
    changeSettings: (changes) => runAction(() => dispatch(updateSettings(changes))),
  };
}
