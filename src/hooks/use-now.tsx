import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { MINUTE } from "@/lib/time/durations";
import { dateKeyOf, type DateKey } from "@/lib/time/local-time";
import { useRuntime } from "./use-runtime";

const NowContext = createContext(0);

export function NowProvider({ children }: { children: ReactNode }): ReactNode {
  return <NowContext value={useTicker(MINUTE)}>{children}</NowContext>;
}

/** The time, good to a minute. */
export function useNow(): number {
  return use(NowContext);
}

export function useToday(): DateKey {
  return dateKeyOf(useNow());
}

/** The time, read again as each period turns and whenever the app comes back. */
export function useTicker(period: number): number {
  const app = useRuntime();
  const [now, setNow] = useState(app.now);

  useEffect(() => {
    const wait = (): ReturnType<typeof setTimeout> =>
      setTimeout(tick, period - (app.now() % period));
    const tick = (): void => {
      setNow(app.now());
      clearTimeout(timer);
      timer = wait();
    };
    let timer = wait();
    const unsubscribe = app.phone.onActiveChange(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [app, period]);

  return now;
}
