import { useCallback, useEffect, useState } from "react";
import { startUp, type StartFault } from "@/lib/start-up";
import { useRuntime } from "./use-runtime";

type StartUp = { state: "starting" | "ready" | StartFault; retry: () => void };

export function useStartUp(): StartUp {
  const app = useRuntime();
  const [state, setState] = useState<StartUp["state"]>("starting");
  const start = useCallback(
    () => void startUp(app).then(setState).then(app.phone.hideSplash),
    [app],
  );

  useEffect(start, [start]);

  return { state, retry: start };
}
