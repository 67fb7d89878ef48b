import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { StateMessage } from "@/components/ui/StateMessage";
import { respondToNotification } from "@/lib/background-work";
import type { PlannedNotification } from "@/lib/reminders/notification";
import { runtimeFor } from "@/lib/runtime";
import type { NotificationResponse } from "@/lib/services";
import { formatMoment } from "@/lib/time/time-wording";
import type { Rig } from "./rig";

/** Lists the planned notifications. Firing one shows it, with its buttons. */
export function PlannedList({
  rig: { services, planned },
  onAnswered,
}: {
  rig: Rig;
  onAnswered: () => void;
}): ReactNode {
  const [fired, setFired] = useState<PlannedNotification | null>(null);
  const now = services.now();
  const pending = [...planned.values()].filter(({ at }) => at > now).sort((a, b) => a.at - b.at);

  const fire = (notification: PlannedNotification): void => {
    void services.notifications.show(notification);
    setFired(notification);
  };

  if (fired) {
    const answer = (action: NotificationResponse["action"]): void => {
      void respondToNotification(runtimeFor(services), { id: fired.id, kind: fired.kind, action });
      onAnswered();
    };
    return (
      <StateMessage icon="bell" title={fired.title} text={fired.body}>
        <Button grow label="Open" onPress={() => answer("open")} />
        {fired.drinkAction ? (
          <Button grow label={fired.drinkAction} onPress={() => answer("drink")} />
        ) : null}
      </StateMessage>
    );
  }
  return (
    <List title={`${pending.length} planned notifications`} showFirst={6}>
      {pending.map((each) => (
        <Row
          key={each.id}
          title={each.title}
          value={formatMoment(each.at, now)}
          detail={each.body}
          accessory={<Button look="soft" label="Fire" onPress={() => fire(each)} />}
        />
      ))}
    </List>
  );
}
