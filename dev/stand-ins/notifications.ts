import { signatureOf, type PlannedNotification } from "@/lib/reminders/notification";
import type { NotificationResponse, NotificationService } from "@/lib/services";
import type { World } from "../world";

const ANDROID_LIMIT = 50;

type NotificationStandIn = NotificationService & {
  planned: Map<string, PlannedNotification>;
  showing: () => PlannedNotification[];
  respond: (response: NotificationResponse) => Promise<void> | undefined;
};

/** Delivers by the clock, and refuses what notifee and Android refuse. */
export function notificationStandIn(world: World, now: () => number): NotificationStandIn {
  const planned = new Map<string, PlannedNotification>();
  let shown: PlannedNotification[] = [];
  let handler: ((response: NotificationResponse) => Promise<void>) | undefined;

  function deliverDue(): PlannedNotification[] {
    const due = [...planned.values()].filter(({ at }) => at <= now());
    due.forEach(({ id }) => planned.delete(id));
    shown = [...shown, ...due].sort((a, b) => a.at - b.at);
    return shown;
  }

  return {
    planned,
    showing: deliverDue,
    respond: (response) => handler?.(response),

    access: async () => ({
      allowed: world.asked.notifications && world.notifications !== "deny",
      blockedKinds: world.notifications === "blocked" ? ["water"] : [],
      exactAlarms: world.notifications !== "inexact",
    }),
    requestPermission: async () => {
      world.asked.notifications = true;
    },
    openExactAlarmSettings: async () => undefined,
    pending: async () => {
      deliverDue();
      return [...planned.values()].map((each) => ({ id: each.id, signature: signatureOf(each) }));
    },
    schedule: async (notification) => {
      if (notification.at <= now()) throw new Error("The timestamp must be in the future");
      if (planned.size >= ANDROID_LIMIT) throw new Error("Too many pending notifications");
      const isDropped = notification.exact && world.notifications === "inexact";
      if (!isDropped) planned.set(notification.id, notification);
    },
    cancel: async (ids) => ids.forEach((id) => planned.delete(id)),
    show: async (notification) => shown.push(notification),
    dismiss: async (kind) => {
      shown = deliverDue().filter((each) => each.kind !== kind);
    },
    clearAll: async () => {
      planned.clear();
      shown = [];
    },
    onResponse: (handle) => {
      handler = handle;
    },
    launchResponse: async () => null,
  };
}
