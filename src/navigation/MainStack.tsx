import type { ReactNode } from "react";
import { ReadingSheetHost } from "@/components/heat/ReadingSheetHost";
import { Deferred } from "@/components/ui/Deferred";
import { useUpkeep } from "@/hooks/use-upkeep";
import { AboutScreen } from "@/screens/about";
import { CheckInScreen } from "@/screens/check-in";
import { DayScreen } from "@/screens/day";
import { EmergencyScreen } from "@/screens/emergency";
import { ExportScreen } from "@/screens/export";
import { LocationScreen } from "@/screens/location";
import { PeakScreen } from "@/screens/peak";
import { ProfileScreen } from "@/screens/profile";
import { RemindersScreen } from "@/screens/reminders";
import { ScoreScreen } from "@/screens/score";
import { WorkScreen } from "@/screens/work";
import { guarded, NO_HEADER, Stack } from "./stack";
import { Tabs } from "./Tabs";
import { useNotificationTaps } from "./use-notification-taps";

/** With Metro's inline requires, `getComponent` loads a screen's code when it is first opened. */
export function MainStack(): ReactNode {
  return (
    <ReadingSheetHost>
      <Stack.Navigator screenLayout={guarded} screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Emergency" getComponent={() => EmergencyScreen} />
        <Stack.Screen name="Score" getComponent={() => ScoreScreen} />
        <Stack.Screen name="Peak" getComponent={() => PeakScreen} />
        <Stack.Screen name="Work" getComponent={() => WorkScreen} />
        <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
        <Stack.Screen name="Day" getComponent={() => DayScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
        <Stack.Screen name="Location" getComponent={() => LocationScreen} />
        <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
      <Deferred>
        <Upkeep />
      </Deferred>
    </ReadingSheetHost>
  );
}

/** A component of its own, so that its ticking doesn't render the navigator again. */
function Upkeep(): null {
  useUpkeep();
  useNotificationTaps();
  return null;
}
