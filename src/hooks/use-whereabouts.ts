import { useQuery } from "@tanstack/react-query";
import { findWhereabouts, type Whereabouts } from "@/lib/emergency/whereabouts";
import { queryKeys } from "@/lib/query-keys";
import { isWithin, MINUTE } from "@/lib/time/durations";
import { useAction } from "./use-action";
import { useNow } from "./use-now";
import { useRuntime } from "./use-runtime";

const FRESH_FOR = 5 * MINUTE;

type Search = { whereabouts: Whereabouts | null; isSearching: boolean; search: () => void };

/** The phone's fresh position. It asks for permission only on `search`, never over the call button. */
export function useWhereabouts(): Search {
  const app = useRuntime();
  const now = useNow();
  const queryFn = (): Promise<Whereabouts | null> => findWhereabouts(app);
  const { data, isFetching, refetch } = useQuery({
    queryKey: queryKeys.position,
    queryFn,
    gcTime: 0,
    refetchInterval: 2 * MINUTE,
  });
  const search = useAction(
    () => app.location.requestPermission().then(() => refetch()),
    "Couldn't use location",
  );

  return {
    whereabouts: data && isWithin(FRESH_FOR, data.at, now) ? data : null,
    isSearching: isFetching,
    search: search.mutate,
  };
}
