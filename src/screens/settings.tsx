import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { DeleteAllRow } from "@/components/settings/DeleteAllRow";
import { EmergencySection } from "@/components/settings/EmergencySection";
import { YouSection } from "@/components/settings/YouSection";
import { Deferred } from "@/components/ui/Deferred";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { useSetting, useSettings } from "@/hooks/use-settings";

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { enabled, intervalHours, heatWarnings } = useSettings("reminders");
  const canRemind = useNotificationAccess("water").status === "allowed";
  const canWarn = useNotificationAccess("heat").status === "allowed";
  const withoutWater = heatWarnings && canWarn ? "Heat only" : "Off";
  const location = useSetting("location", ({ mode, city }) =>
    mode === "gps" ? "GPS" : (city?.placeName ?? "Not set"),
  );

  return (
    <Screen title="Settings">
      <YouSection />
      <List title="Your day">
        <Row
          icon="map-pin"
          title="Location"
          value={location}
          onPress={() => navigation.navigate("Location")}
        />
        <Row
          icon="bell"
          title="Reminders"
          value={enabled && canRemind ? `Every ${intervalHours} h` : withoutWater}
          onPress={() => navigation.navigate("Reminders")}
        />
      </List>
      <Deferred>
        <EmergencySection />
        <List title="Noonshade">
          <Row icon="info" title="About" onPress={() => navigation.navigate("About")} />
          <DeleteAllRow />
        </List>
      </Deferred>
    </Screen>
  );
}
