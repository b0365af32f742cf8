import type { ScreenLoaders } from '../types';

export type SpreadsheetRouteParams = {
  SpreadsheetImport: undefined;
};

export const spreadsheetRoutes: ScreenLoaders<SpreadsheetRouteParams> = {
  SpreadsheetImport: () =>
    require('../../screens/spreadsheet/SpreadsheetImportScreen').SpreadsheetImportScreen,
};
