import { notifyManager, QueryClient } from "@tanstack/react-query";
import pLimit, { type LimitFunction } from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createDatabase, type Database } from "./db/database";
import type { NotificationKind } from "./reminders/notification";
import type { Services } from "./services";
import { createSettings, type Settings } from "./state/settings";

/** The services, and what the app holds in memory. Every use case takes one. */
export type Runtime = Services & {
  db: Database;
  settings: Settings;
  queryClient: QueryClient;
  /** Cancelling and creating notifications can race, so such work waits its turn. */
  notificationQueue: LimitFunction;
  /** Loading a store again cancels a load under way, so start-ups wait their turn too. */
  startQueue: LimitFunction;
  /** A tapped notification, until the navigator has opened its screen. */
  tapped: StoreApi<{ kind: NotificationKind | null }>;
};

// By default a change reaches the screen through a timer, which on a phone costs a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

const runtimes = new WeakMap<Services, Runtime>();

/** The screens, notification actions and the background task all share one runtime. */
export function runtimeFor(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

function createRuntime(services: Services): Runtime {
  return {
    ...services,
    db: createDatabase(services.databaseFile),
    settings: createSettings(services.settingsStorage, services.phone.region()),
    // Local work must not pause offline, and retries would stretch the weather's timeout.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: "always", retry: false },
        mutations: { networkMode: "always" },
      },
    }),
    notificationQueue: pLimit(1),
    startQueue: pLimit(1),
    tapped: createStore<{ kind: NotificationKind | null }>(() => ({ kind: null })),
  };
}
