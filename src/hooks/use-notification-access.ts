import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "@/lib/query-keys";
import type { NotificationKind } from "@/lib/reminders/notification";
import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";

type Access = {
  status: "allowed" | "unasked" | "denied" | "blocked";
  lacksExactAlarms: boolean;
};

/** Whether this kind of notification can reach the user. Checked again on each return to the app. */
export function useNotificationAccess(kind: NotificationKind): Access {
  const { notifications } = useRuntime();
  const wasAsked = useSetting("reminders", (reminders) => reminders.permissionAsked);
  const { data } = useQuery({
    queryKey: queryKeys.notificationAccess,
    queryFn: notifications.access,
  });

  const lacksExactAlarms = data?.exactAlarms === false;
  if (data?.allowed === false) return { status: wasAsked ? "denied" : "unasked", lacksExactAlarms };
  return { status: data?.blockedKinds.includes(kind) ? "blocked" : "allowed", lacksExactAlarms };
}
