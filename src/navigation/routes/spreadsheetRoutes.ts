import type { StockChoices } from '../../domain/spreadsheet/importReview';
import type { FilmName } from '../../domain/spreadsheet/importTypes';
import type { ScreenLoaders } from '../types';

export type SpreadsheetRouteParams = {
  /** SpreadsheetMatch returns `choices`, extended with the choice for its `film`. */
  SpreadsheetImport: { choices: StockChoices } | undefined;
  SpreadsheetMatch: { film: FilmName; choices: StockChoices | undefined };
};

export const spreadsheetRoutes: ScreenLoaders<SpreadsheetRouteParams> = {
  SpreadsheetImport: () =>
    require('../../screens/spreadsheet/SpreadsheetImportScreen').SpreadsheetImportScreen,
  SpreadsheetMatch: () =>
    require('../../screens/spreadsheet/SpreadsheetMatchScreen').SpreadsheetMatchScreen,
};
