import pTimeout from "p-timeout";
import { findDay } from "./db/days";
import { catchUpDiary } from "./diary/catch-up-diary";
import { NewerVersionError } from "./newer-version-error";
import { isOnboarded } from "./profile/profile";
import type { Runtime } from "./runtime";
import { SECOND } from "./time/durations";
import { dateKeyOf } from "./time/local-time";

const SETTINGS_DEADLINE = 5 * SECOND;

export type StartFault = "settings" | "diary" | "newerVersion";

/** Reads the settings and opens the diary. It changes nothing that it can't read. */
export function startUp(app: Runtime): Promise<"ready" | StartFault> {
  return app.startQueue(async () => {
    const errors = (await loadSettings(app)).map(({ error }) => error);
    if (errors.length > 0) return faultOf(errors, "settings");
    try {
      const hasUser = isOnboarded(app.settings.profile.getState());
      // Only the day's first launch has anything to write before Today can be drawn.
      if (hasUser && !findDay(app.db, dateKeyOf(app.now()))) catchUpDiary(app);
      return "ready";
    } catch (error) {
      return faultOf([error], "diary");
    }
  });
}

/** Throws away only the settings that can't be read. The user has been asked. */
export async function resetUnreadableSettings(app: Runtime): Promise<void> {
  const unreadable = await loadSettings(app);
  await Promise.all(unreadable.map(({ clear }) => clear()));
}

type Unreadable = { error: unknown; clear: () => Promise<void> };

/** Tries every store, so that Emergency has the user's own number whatever else is broken. */
async function loadSettings(app: Runtime): Promise<Unreadable[]> {
  const results = await Promise.all(
    Object.values(app.settings).map(({ load, clear }) =>
      pTimeout(load(), { milliseconds: SETTINGS_DEADLINE }).then(
        () => [],
        (error: unknown) => [{ error, clear }],
      ),
    ),
  );
  return results.flat();
}

function faultOf(errors: unknown[], otherwise: StartFault): StartFault {
  return errors.some((error) => error instanceof NewerVersionError) ? "newerVersion" : otherwise;
}
