import type { CameraFormat } from '../../domain/formats';
import type { GearType } from '../../domain/gear/gearType';
import type { ScreenLoaders } from '../types';

/** A catalog model, or the name that the user searched for and did not find. */
export type ModelChoice = { modelId: string } | { customName: string };

export type GearRouteParams = {
  /** With `returnTo`, a saved camera goes back to that screen as `cameraId`. */
  GearForm:
    | {
        gearId?: string;
        type?: GearType;
        format?: CameraFormat;
        returnTo?: 'LoadRoll' | 'MoveRoll';
        modelChoice?: ModelChoice;
      }
    | undefined;
  /** The choice goes back to GearForm as `modelChoice`. */
  GearModelPicker: { type: GearType; isTypeFixed: boolean };
  GearDetail: { gearId: string };
  /** Every past roll of a camera or a lens. */
  GearRolls: { gearId: string };
};

export const gearRoutes: ScreenLoaders<GearRouteParams> = {
  GearForm: () => require('../../screens/gear/GearFormScreen').GearFormScreen,
  GearModelPicker: () => require('../../screens/gear/GearModelPickerScreen').GearModelPickerScreen,
  GearDetail: () => require('../../screens/gear/GearDetailScreen').GearDetailScreen,
  GearRolls: () => require('../../screens/gear/GearRollsScreen').GearRollsScreen,
};
