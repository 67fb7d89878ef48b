import { useAction } from "./use-action";

/** The way to the phone's settings for this app, shaped as a Notice's action. */
export function useOpenSettings(): { label: string; onPress: () => void } {
  const { mutate } = useAction((app) => app.phone.openSettings(), "Couldn't open settings");
  return { label: "Open phone settings", onPress: mutate };
}
