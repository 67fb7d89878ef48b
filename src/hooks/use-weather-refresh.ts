import { onlineManager, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { activePlace } from "@/lib/places/location-setting";
import { queryKeys } from "@/lib/query-keys";
import { MINUTE } from "@/lib/time/durations";
import { refreshWeather, type RefreshOutcome } from "@/lib/weather/refresh-weather";
import { useAction } from "./use-action";
import { useToday } from "./use-now";
import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";

const CHECK_EVERY = 5 * MINUTE;

/** Refreshes on launch, on return, on reconnecting, on a new place or day, and while in view. */
export function useAutomaticRefresh(): void {
  useQuery({
    ...useRefreshQuery(),
    enabled: true,
    refetchOnReconnect: true,
    refetchInterval: CHECK_EVERY,
  });
}

/** The user's own refresh, which ignores the cache. Shaped as a RefreshControl's props. */
export function useManualRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { queryKey } = useRefreshQuery();
  const { isPending, mutate } = useAction(async (app) => {
    const outcome = await refreshWeather(app, { force: true });
    app.queryClient.setQueryData(queryKey, outcome);
    if (outcome === "unreachable") app.feedback.errorToast("Couldn't get the weather");
  }, "Couldn't save the weather");
  return { refreshing: isPending, onRefresh: mutate };
}

export function useIsOffline(): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  // With the usual outcome as its placeholder, a refresh that goes well renders nothing again.
  const { data, isError } = useQuery({ ...useRefreshQuery(), placeholderData: "current" });
  return !isOnline || isError || data === "unreachable";
}

export function useIsFirstRefresh(): boolean {
  return useQuery(useRefreshQuery()).isPending;
}

/** Disabled, so that a screen only watches the refresh. */
function useRefreshQuery(): UseQueryOptions<RefreshOutcome> {
  const app = useRuntime();
  const queryKey = queryKeys.refresh(useSetting("location", activePlace), useToday());
  const queryFn = (): Promise<RefreshOutcome> => refreshWeather(app);
  return { queryKey, queryFn, enabled: false };
}
