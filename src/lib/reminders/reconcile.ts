import type { NotificationService } from "../services";
import { signatureOf, type PlannedNotification } from "./notification";

/** Makes the phone's pending notifications match the plan, touching only those that differ. */
export async function reconcile(
  phone: NotificationService,
  plan: PlannedNotification[],
  now: () => number,
): Promise<void> {
  const pending = new Map((await phone.pending()).map(({ id, signature }) => [id, signature]));
  const unwanted = [...pending.keys()].filter((id) => !plan.some((each) => each.id === id));
  if (unwanted.length > 0) await phone.cancel(unwanted);

  for (const notification of plan.filter((each) => signatureOf(each) !== pending.get(each.id))) {
    if (notification.at > now()) {
      // This replaces any with the same id. Cancelling that first could race with it.
      await phone.schedule(notification);
    } else if (pending.has(notification.id)) {
      // It was running late and its words changed. A past time can't be scheduled again.
      await phone.cancel([notification.id]);
      await phone.show(notification);
    }
  }
}
