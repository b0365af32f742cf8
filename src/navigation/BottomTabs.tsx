import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DecorativeIcon } from '../components/common/DecorativeIcon';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { FilmListScreen } from '../screens/film/FilmListScreen';
import { spacing } from '../styles/metrics';
import { useAppTheme } from '../styles/theme';
import { fontFamilies } from '../styles/typography';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 64;

const ICONS_BY_TAB: Record<keyof TabParams, { active: string; inactive: string }> = {
  Film: { active: 'film', inactive: 'film' },
  Gear: { active: 'camera', inactive: 'camera-outline' },
  Stats: { active: 'chart-box', inactive: 'chart-box-outline' },
  Tools: { active: 'camera-iris', inactive: 'camera-iris' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

function TabIcon({ tab, isActive }: { tab: keyof TabParams; isActive: boolean }): ReactNode {
  const { colors } = useAppTheme();
  if (!isActive) return <DecorativeIcon name={ICONS_BY_TAB[tab].inactive} />;
  return (
    <View style={[styles.indicator, { backgroundColor: colors.primaryContainer }]}>
      <DecorativeIcon name={ICONS_BY_TAB[tab].active} color={colors.primary} />
    </View>
  );
}

/** The tab bar appears where a closing form had its Save button. */
function GuardedTabBar(props: BottomTabBarProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <DoubleTapGuard content={isFocused} isInitiallySettled>
      <BottomTabBar {...props} />
    </DoubleTapGuard>
  );
}

export function BottomTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      tabBar={(props) => <GuardedTabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused }) => <TabIcon tab={route.name} isActive={focused} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.indicator,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs / 2,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      })}
    >
      <Tabs.Screen name="Film" component={FilmListScreen} />
      <Tabs.Screen
        name="Gear"
        getComponent={() => require('../screens/gear/GearListScreen').GearListScreen}
      />
      <Tabs.Screen
        name="Stats"
        getComponent={() => require('../screens/stats/StatsScreen').StatsScreen}
      />
      <Tabs.Screen
        name="Tools"
        getComponent={() => require('../screens/tools/ToolsScreen').ToolsScreen}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsScreen').SettingsScreen}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    fontFamily: fontFamilies.medium,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 18,
    marginTop: 2,
  },
});
