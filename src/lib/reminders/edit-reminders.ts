import { queryKeys } from "../query-keys";
import type { Runtime } from "../runtime";
import type { ReminderSetting } from "./reminder-setting";
import { replan } from "./replan";

export async function saveReminders(app: Runtime, change: Partial<ReminderSetting>): Promise<void> {
  await app.settings.reminders.save(change);
  void replan(app);
}

export async function askForNotifications(app: Runtime): Promise<void> {
  await app.notifications.requestPermission();
  await app.queryClient.invalidateQueries({ queryKey: queryKeys.notificationAccess });
  await saveReminders(app, { permissionAsked: true });
}
