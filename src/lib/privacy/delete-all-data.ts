import pTimeout from "p-timeout";
import { clearNotifications } from "../reminders/replan";
import type { Runtime } from "../runtime";
import { SECOND } from "../time/durations";

const DEVICE_DEADLINE = 10 * SECOND;

export async function deleteAllData(app: Runtime): Promise<void> {
  // These come first, so that after a failure the user is still in Settings and can try again.
  await pTimeout(Promise.all([app.background.stop(), app.reports.removeAll()]), {
    milliseconds: DEVICE_DEADLINE,
  });

  // Nothing is awaited between these two, so no other work can write in between.
  app.db.erase();
  const cleared = Object.values(app.settings).map((store) => store.clear());

  app.queryClient.clear();
  app.tapped.setState({ kind: null });
  await Promise.all([...cleared, clearNotifications(app)]);
}
