import type { NotificationService } from "../services";
import { signatureOf, type PlannedNotification } from "./notification";

/** Makes the phone's pending notifications match the plan, touching only those that differ. */
export async function reconcile(
  phone: NotificationService,
  plan: PlannedNotification[],
  now: () => number,
): Promise<void> {
  const pending = new Map((await phone.pending()).map(({ id, signature }) => [id, signature]));
  const planned = new Map(plan.map((each) => [each.id, signatureOf(each)]));
  const differs = (id: string): boolean => pending.get(id) !== planned.get(id);

  const outdated = [...pending.keys()].filter(differs);
  if (outdated.length > 0) await phone.cancel(outdated);

  for (const notification of plan.filter(({ id }) => differs(id))) {
    if (notification.at > now()) await phone.schedule(notification);
    // It was running late and its words changed. A past time can't be scheduled again.
    else if (pending.has(notification.id)) await phone.show(notification);
  }
}
