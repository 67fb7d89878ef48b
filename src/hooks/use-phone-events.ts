import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime } from "./use-runtime";

/** Tells the queries when the app comes back and when the network does. */
export function usePhoneEvents(): void {
  const { phone } = useRuntime();
  useEffect(() => phone.onActiveChange((isActive) => focusManager.setFocused(isActive)), [phone]);
  useEffect(() => phone.onOnlineChange((isOnline) => onlineManager.setOnline(isOnline)), [phone]);
}
