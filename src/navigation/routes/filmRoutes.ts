import type { FilmFormat } from '../../domain/formats';
import type { ScreenLoaders } from '../types';

export type RollFormRoute = 'AddRoll' | 'EditRoll';

export type FilmRouteParams = {
  /** With `returnTo`, the choice goes back to that form as `stockId`. */
  FilmPicker: { returnTo?: RollFormRoute } | undefined;
  CatalogEntry: { stockId: string; returnTo?: RollFormRoute };
  /** Edits `stockId`, or creates a stock and continues to a roll form. */
  CustomStockForm:
    | {
        stockId?: string;
        initialName?: string;
        returnTo?: RollFormRoute;
        format?: FilmFormat;
        expiryMonth?: string;
      }
    | undefined;
  AddRoll: { stockId: string; format?: FilmFormat; expiryMonth?: string };
  EditRoll: { rollIds: string[]; stockId?: string; expiryMonth?: string };
  RollDetail: { rollId: string };
  /** Chooses an in-stock roll for the camera, then continues to LoadRoll. */
  RollPicker: { cameraId: string };
  LoadRoll: { rollId: string; cameraId?: string };
  /** Moves a loaded roll, or returns a finished roll, to another camera. */
  MoveRoll: { rollId: string; cameraId?: string };
  DevelopRolls: { rollIds: string[] };
  FrameLog: { rollId: string };
  EditFrame: { rollId: string; frameNumber: number };
};

export const filmRoutes: ScreenLoaders<FilmRouteParams> = {
  FilmPicker: () => require('../../screens/film/FilmPickerScreen').FilmPickerScreen,
  CatalogEntry: () => require('../../screens/film/CatalogEntryScreen').CatalogEntryScreen,
  CustomStockForm: () => require('../../screens/film/CustomStockFormScreen').CustomStockFormScreen,
  AddRoll: () => require('../../screens/film/AddRollScreen').AddRollScreen,
  EditRoll: () => require('../../screens/film/EditRollScreen').EditRollScreen,
  RollDetail: () => require('../../screens/film/RollDetailScreen').RollDetailScreen,
  RollPicker: () => require('../../screens/film/RollPickerScreen').RollPickerScreen,
  LoadRoll: () => require('../../screens/film/LoadRollScreen').LoadRollScreen,
  MoveRoll: () => require('../../screens/film/MoveRollScreen').MoveRollScreen,
  DevelopRolls: () => require('../../screens/film/DevelopRollsScreen').DevelopRollsScreen,
  FrameLog: () => require('../../screens/film/FrameLogScreen').FrameLogScreen,
  EditFrame: () => require('../../screens/film/EditFrameScreen').EditFrameScreen,
};
