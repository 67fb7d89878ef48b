import { useStore } from "zustand";
import type { SavedStore } from "@/lib/state/saved-store";
import type { SettingsState } from "@/lib/state/settings";
import type { Units } from "@/lib/units";
import { useRuntime } from "./use-runtime";

export function useSettings<Name extends keyof SettingsState>(name: Name): SettingsState[Name] {
  return useSetting(name, (state) => state);
}

export function useSetting<Name extends keyof SettingsState, Value>(
  name: Name,
  select: (state: SettingsState[Name]) => Value,
): Value {
  const store: SavedStore<SettingsState[Name]> = useRuntime().settings[name];
  return useStore(store, select);
}

export function useUnits(): Units {
  return useSetting("profile", (profile) => profile.units);
}
