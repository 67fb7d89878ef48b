import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { ForecastDay } from "@/lib/heat/hours";
import type { DateKey } from "@/lib/time/local-time";

export type TabRoutes = {
  Today: undefined;
  Timeline: undefined;
  Hydration: undefined;
  Diary: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  AboutYou: undefined;
  YourPlace: undefined;
  YourAlerts: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Emergency: { afterCheckIn: boolean } | undefined;
  Score: undefined;
  Peak: { day: ForecastDay };
  Work: undefined;
  CheckIn: undefined;
  Day: { dateKey: DateKey };
  Export: undefined;
  Profile: undefined;
  Location: undefined;
  Reminders: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = { route: RouteProp<StackRoutes, Name> };

// Types every useNavigation() call, without components importing from this folder.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
