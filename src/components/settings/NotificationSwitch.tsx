import type { ReactNode } from "react";
import { List } from "@/components/ui/List";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAction } from "@/hooks/use-action";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { askForNotifications } from "@/lib/reminders/edit-reminders";
import { KIND_NAMES, type NotificationKind } from "@/lib/reminders/notification";
import { AccessNotice } from "./AccessNotice";

type Props = {
  kind: NotificationKind;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function NotificationSwitch({ kind, detail, value, onChange }: Props): ReactNode {
  const { status } = useNotificationAccess(kind);
  const ask = useAction(askForNotifications);
  const isRefused = status === "denied" || status === "blocked";

  const change = (isOn: boolean): void => {
    onChange(isOn);
    if (status === "unasked") ask.mutate();
  };
  return (
    <>
      <List>
        <SwitchRow
          title={KIND_NAMES[kind]}
          detail={detail}
          value={status === "allowed" && value}
          disabled={isRefused}
          onChange={change}
        />
      </List>
      {status === "blocked" ? <AccessNotice kind={kind} /> : null}
    </>
  );
}
