import { onlineManager, useQuery } from "@tanstack/react-query";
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

export type WeatherRefresh = {
  isLoading: boolean;
  isOffline: boolean;
  /** Whether the user's own refresh is under way. */
  isPulling: boolean;
  pull: () => void;
};

/** Refreshes on launch, on return, on reconnecting, on a new place or day, and while in view. */
export function useWeatherRefresh(): WeatherRefresh {
  const app = useRuntime();
  const place = useSetting("location", activePlace);
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  const queryKey = queryKeys.refresh(place, useToday());
  const queryFn = (): Promise<RefreshOutcome> => refreshWeather(app);
  const refresh = useQuery({
    queryKey,
    queryFn,
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: true,
    refetchInterval: CHECK_EVERY,
  });
  const pull = useAction(async () => {
    app.queryClient.setQueryData(queryKey, await refreshWeather(app, { force: true }));
  }, "Couldn't save the weather");

  return {
    isLoading: refresh.isPending || pull.isPending,
    isOffline: !isOnline || refresh.isError || refresh.data === "unreachable",
    isPulling: pull.isPending,
    pull: pull.mutate,
  };
}
