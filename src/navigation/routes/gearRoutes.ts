import type { CameraFormat } from '../../domain/formats';
import type { GearType } from '../../domain/gear/gearType';
import type { ScreenLoaders } from '../types';

export type GearRouteParams = {
  /** With `returnTo`, a saved camera goes back to that screen as `cameraId`. */
  GearForm:
    | {
        gearId?: string;
        type?: GearType;
        format?: CameraFormat;
        returnTo?: 'LoadRoll' | 'MoveRoll';
      }
    | undefined;
  GearDetail: { gearId: string };
};

export const gearRoutes: ScreenLoaders<GearRouteParams> = {
  GearForm: () => require('../../screens/gear/GearFormScreen').GearFormScreen,
  GearDetail: () => require('../../screens/gear/GearDetailScreen').GearDetailScreen,
};
