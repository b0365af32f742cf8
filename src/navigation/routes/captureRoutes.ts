import type { RollFormRoute } from './filmRoutes';
import type { ScreenLoaders } from '../types';

export type CaptureRouteParams = {
  /** The result goes back to `returnTo` as `expiryMonth`. */
  ExpiryScan: { returnTo: RollFormRoute };
  IdentifyFilm: undefined;
  ImageSplit: undefined;
};

export const captureRoutes: ScreenLoaders<CaptureRouteParams> = {
  ExpiryScan: () => require('../../screens/tools/ExpiryScanScreen').ExpiryScanScreen,
  IdentifyFilm: () => require('../../screens/tools/IdentifyFilmScreen').IdentifyFilmScreen,
  ImageSplit: () => require('../../screens/tools/ImageSplitScreen').ImageSplitScreen,
};
