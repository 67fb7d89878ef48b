import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { StateMessage } from "@/components/ui/StateMessage";
import { useIsFirstRefresh, useManualRefresh } from "@/hooks/use-weather-refresh";
import { EnterReadingButton } from "./EnterReadingButton";

export function NoWeather({ hasPlace }: { hasPlace: boolean }): ReactNode {
  const navigation = useNavigation();
  const isFirstRefresh = useIsFirstRefresh();
  const { refreshing, onRefresh } = useManualRefresh();
  if (isFirstRefresh || refreshing) {
    return (
      <StateMessage
        icon="sun"
        title="Checking the weather…"
        text="With a thermometer, you needn't wait."
      >
        <EnterReadingButton />
      </StateMessage>
    );
  }
  if (!hasPlace) {
    return (
      <StateMessage
        icon="map-pin"
        title="Where are you?"
        text="Set a location for its weather, or type what a thermometer shows."
      >
        <EnterReadingButton look="primary" />
        <Button
          grow
          look="soft"
          label="Set location"
          onPress={() => navigation.navigate("Location")}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="cloud-off"
      title="Weather unavailable"
      text="Noonshade can still score a reading from your own thermometer."
    >
      <EnterReadingButton look="primary" />
      <Button grow look="soft" label="Retry" onPress={onRefresh} />
    </StateMessage>
  );
}
