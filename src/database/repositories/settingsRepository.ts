import type { Settings } from '../../domain/settings/settings';
import type { SqlConnection } from '../SqlConnection';

export const settingsRepository = {
  async findSettings(connection: SqlConnection): Promise<Settings | undefined> {
    const rows = await connection.getRows<Settings>(
      'SELECT currency, reminderDays, language FROM settings',
    );
    return rows[0];
  },

  saveSettings(connection: SqlConnection, settings: Settings): Promise<void> {
    return connection.runStatement(
      'REPLACE INTO settings (id, currency, reminderDays, language) VALUES (1, ?, ?, ?)',
      [settings.currency, settings.reminderDays, settings.language],
    );
  },
};
