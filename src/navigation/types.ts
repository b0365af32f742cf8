import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CaptureRouteParams } from './routes/captureRoutes';
import type { FilmRouteParams } from './routes/filmRoutes';
import type { GearRouteParams } from './routes/gearRoutes';
import type { MeasurementRouteParams } from './routes/measurementRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';
import type { SpreadsheetRouteParams } from './routes/spreadsheetRoutes';

export type TabParams = {
  /** `show` resets the list's filters, to all rolls or to those to use soon. */
  Film: { show?: 'all' | 'useSoon' } | undefined;
  Gear: undefined;
  Stats: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & FilmRouteParams &
  GearRouteParams &
  MeasurementRouteParams &
  CaptureRouteParams &
  SpreadsheetRouteParams &
  SettingsRouteParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** A loader uses an inline `require`, so that its screen is not evaluated at startup. */
export type ScreenLoaders<Params> = {
  [Name in keyof Params & keyof StackParams]: () => ComponentType<StackScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
