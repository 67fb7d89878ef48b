import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/hooks/use-runtime";
import { respondToNotification } from "@/lib/background-work";
import type { NotificationKind } from "@/lib/reminders/notification";

const DESTINATIONS: Record<NotificationKind, NavigationAction> = {
  water: StackActions.popTo("Tabs", { screen: "Hydration" }),
  heat: StackActions.popTo("Tabs", { screen: "Timeline" }),
  shift: CommonActions.navigate("Work"),
  // Always a new screen, as the last check-in's advice may still be open.
  recheck: StackActions.push("CheckIn"),
};

/** Opens the screen that a tapped notification is about. */
export function useNotificationTaps(): void {
  const app = useRuntime();
  const navigation = useNavigation();
  const kind = useStore(app.tapped, (tapped) => tapped.kind);

  useEffect(() => {
    void app.notifications
      .launchResponse()
      .then((response) => response && respondToNotification(app, response));
  }, [app]);

  useEffect(() => {
    if (!kind) return;
    app.tapped.setState({ kind: null });
    navigation.dispatch(DESTINATIONS[kind]);
  }, [app, kind, navigation]);
}
