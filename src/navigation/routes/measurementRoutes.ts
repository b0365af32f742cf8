import type { ScreenLoaders } from '../types';

export type MeasurementRouteParams = {
  LightMeter: { rollId?: string } | undefined;
  Rangefinder: undefined;
};

export const measurementRoutes: ScreenLoaders<MeasurementRouteParams> = {
  LightMeter: () => require('../../screens/tools/LightMeterScreen').LightMeterScreen,
  Rangefinder: () => require('../../screens/tools/RangefinderScreen').RangefinderScreen,
};
