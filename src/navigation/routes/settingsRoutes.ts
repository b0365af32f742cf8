import type { ScreenLoaders } from '../types';

export type SettingsRouteParams = {
  Backup: undefined;
  About: undefined;
};

export const settingsRoutes: ScreenLoaders<SettingsRouteParams> = {
  Backup: () => require('../../screens/settings/BackupScreen').BackupScreen,
  About: () => require('../../screens/settings/AboutScreen').AboutScreen,
};
