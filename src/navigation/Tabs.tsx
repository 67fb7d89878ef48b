import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { DiaryScreen } from "@/screens/diary";
import { HydrationScreen } from "@/screens/hydration";
import { SettingsScreen } from "@/screens/settings";
import { TimelineScreen } from "@/screens/timeline";
import { TodayScreen } from "@/screens/today";
import { size, typeScale, useColors } from "@/theme";
import type { TabRoutes } from "./routes";
import { guarded, NO_HEADER } from "./stack";

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: "sun",
  Timeline: "trending-up",
  Hydration: "droplet",
  Diary: "book-open",
  Settings: "settings",
};

export function Tabs(): ReactNode {
  const colors = useColors();
  const height = size.largeTarget + useSafeAreaInsets().bottom;
  const options = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    ...NO_HEADER,
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[name]} ink={focused ? "action" : "neutral"} size={22} />
    ),
    tabBarInactiveTintColor: colors.ink.neutral,
    // Five labels can't grow across a phone. iOS enlarges one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: typeScale.caption,
    tabBarStyle: { height },
  });

  return (
    <Tab.Navigator screenLayout={guarded} screenOptions={({ route }) => options(route.name)}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Tab.Screen name="Hydration" getComponent={() => HydrationScreen} />
      <Tab.Screen name="Diary" getComponent={() => DiaryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
