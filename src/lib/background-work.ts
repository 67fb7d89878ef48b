import { GLASS } from "./hydration/drink";
import { logDrink } from "./hydration/edit-drinks";
import { isOnboarded } from "./profile/profile";
import { replan } from "./reminders/replan";
import { runtimeFor, type Runtime } from "./runtime";
import type { NotificationResponse, Services } from "./services";
import { startUp } from "./start-up";
import { refreshWeather } from "./weather/refresh-weather";

/** Call this as the entry loads: the phone may start the app for these alone, with no screen. */
export function registerBackgroundWork(services: Services): void {
  const app = runtimeFor(services);
  app.background.define(() => refreshInBackground(app));
  app.notifications.onResponse((response) => respondToNotification(app, response));
}

export async function respondToNotification(
  app: Runtime,
  response: NotificationResponse,
): Promise<void> {
  if (response.action === "open") app.tapped.setState({ kind: response.kind });
  else await drinkFromReminder(app, response.id);
}

async function refreshInBackground(app: Runtime): Promise<void> {
  if (!(await startHeadless(app))) return;
  await refreshWeather(app, { useSavedPlace: true });
  await replan(app);
}

async function drinkFromReminder(app: Runtime, reminderId: string): Promise<void> {
  try {
    if (!(await startHeadless(app))) return;
    // An action may be delivered twice, so the drink takes the reminder's id.
    logDrink(app, { ...GLASS, id: reminderId });
    await replan(app);
  } catch {
    await app.notifications.show({
      id: "drink-not-saved",
      kind: "water",
      at: app.now(),
      title: "Couldn't save that drink",
      body: "Open Noonshade and log it again.",
    });
  }
}

/** False when there is no user to work for. */
async function startHeadless(app: Runtime): Promise<boolean> {
  const outcome = await startUp(app);
  if (outcome !== "ready") throw new Error(`Noonshade could not start: ${outcome}`);
  return isOnboarded(app.settings.profile.getState());
}
