import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/use-action";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { useOpenSettings } from "@/hooks/use-open-settings";
import { askForNotifications } from "@/lib/reminders/edit-reminders";
import { KIND_NAMES, type NotificationKind } from "@/lib/reminders/notification";

/** Says why a kind of notification can't reach the user, and leads to the cure. */
export function AccessNotice({ kind }: { kind: NotificationKind }): ReactNode {
  const { status } = useNotificationAccess(kind);
  const ask = useAction(askForNotifications);
  const openSettings = useOpenSettings();
  if (status === "allowed") return null;

  const reasons = {
    unasked: `${KIND_NAMES[kind]} need your permission.`,
    denied: "Noonshade can't alert you: notifications are off in your phone's settings.",
    blocked: `${KIND_NAMES[kind]} are blocked in your phone's settings.`,
  };
  const action =
    status === "unasked" ? { label: "Allow notifications", onPress: ask.mutate } : openSettings;
  return <Notice icon="bell-off" tone="high" text={reasons[status]} action={action} />;
}
