import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { MINUTE } from "../time/durations";

/** Hermes keeps the old zone after the phone changes it (facebook/hermes#1751) until a reload. */
export function reloadWhenTimeZoneChanges(): void {
  const zoneAtLaunch = getCalendars()[0].timeZone;
  const check = (): void => {
    if (AppState.currentState === "active" && getCalendars()[0].timeZone !== zoneAtLaunch) {
      void reloadAppAsync("The time zone changed");
    }
  };
  AppState.addEventListener("change", check);
  setInterval(check, MINUTE);
}
