import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { DiaryScreen } from "@/screens/diary";
import { HydrationScreen } from "@/screens/hydration";
import { SettingsScreen } from "@/screens/settings";
import { TimelineScreen } from "@/screens/timeline";
import { TodayScreen } from "@/screens/today";
import { size, space } from "@/theme";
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
  const height = size.largeTarget + useSafeAreaInsets().bottom;
  const options = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    ...NO_HEADER,
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[name]} ink={focused ? "action" : "neutral"} size={22} />
    ),
    tabBarAccessibilityLabel: name,
    tabBarLabelPosition: "below-icon",
    // Five labels can't grow across a phone. iOS enlarges one on a long press.
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        ink={focused ? "action" : "neutral"}
        allowFontScaling={false}
        style={styles.label}
      >
        {name}
      </Text>
    ),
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

// On the narrowest phones, "Hydration" needs its tab's padding too.
const styles = StyleSheet.create({ label: { marginHorizontal: -space.xs } });
