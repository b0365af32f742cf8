import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { BottomTabs } from './BottomTabs';
import { captureRoutes } from './routes/captureRoutes';
import { filmRoutes } from './routes/filmRoutes';
import { gearRoutes } from './routes/gearRoutes';
import { measurementRoutes } from './routes/measurementRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { spreadsheetRoutes } from './routes/spreadsheetRoutes';

const Stack = createNativeStackNavigator();

// `ScreenLoaders` checks each screen against its route's parameters in the route files.
const screenLoaders = Object.entries({
  ...filmRoutes,
  ...gearRoutes,
  ...measurementRoutes,
  ...captureRoutes,
  ...spreadsheetRoutes,
  ...settingsRoutes,
}) as [string, () => ComponentType][];

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      {screenLoaders.map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
}
