import {
  ROLL_SORT_ORDERS,
  THEME_MODES,
  type Preferences,
} from '../../../src/domain/settings/preferences';
import {
  LANGUAGES,
  REMINDER_DAY_OPTIONS,
  type Settings,
} from '../../../src/domain/settings/settings';
import { updatePreferences } from '../../../src/store/preferencesSlice';
import { deleteAllRecords, updateSettings } from '../../../src/store/settingsThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';

function drawSettingsChange({ records, random }: CommandContext): Command {
  const changes = random.drawItem<Partial<Settings>>([
    { currency: random.drawItem(['$', '¥']) },
    { language: random.drawItem(LANGUAGES) },
    ...REMINDER_DAY_OPTIONS.map((reminderDays) => ({ reminderDays })),
  ]);
  return {
    thunk: updateSettings(changes),
    handleSuccess: () => {
      Object.assign(records.settings, changes);
      for (const roll of records.rolls) roll.currency = records.settings.currency;
    },
  };
}

function drawPreferenceChange({ model, random }: CommandContext): Command {
  const changes = random.drawItem<Partial<Preferences>>([
    { themeMode: random.drawItem(THEME_MODES) },
    { rollSortOrder: random.drawItem(ROLL_SORT_ORDERS) },
  ]);
  return {
    thunk: updatePreferences(changes),
    handleSuccess: () => Object.assign(model.preferences, changes),
  };
}

function drawDeletion({ records }: CommandContext): Command {
  return {
    thunk: deleteAllRecords(),
    handleSuccess: () => Object.assign(records, { rolls: [], gear: [], customStocks: [] }),
  };
}

export const SETTINGS_COMMANDS: CommandGenerators = {
  updateSettings: { weight: 6, drawCommand: drawSettingsChange },
  updatePreferences: { weight: 1, drawCommand: drawPreferenceChange },
  deleteAllRecords: { weight: 1, drawCommand: drawDeletion },
};
