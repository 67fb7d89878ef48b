import type { ReactNode } from "react";
import { TimeRow } from "@/components/forms/TimeRow";
import { Screen } from "@/components/frame/Screen";
import { AccessNotice } from "@/components/settings/AccessNotice";
import { IntervalChoice } from "@/components/settings/IntervalChoice";
import { NotificationSwitch } from "@/components/settings/NotificationSwitch";
import { List } from "@/components/ui/List";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAction } from "@/hooks/use-action";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { useSettings } from "@/hooks/use-settings";
import { quietHours } from "@/lib/reminders/daily-hours";
import { saveReminders } from "@/lib/reminders/edit-reminders";

export function RemindersScreen(): ReactNode {
  const setting = useSettings("reminders");
  const { mutate: save } = useAction(saveReminders);
  const { status } = useNotificationAccess("water");
  const { waking, quiet } = setting;
  const { start, end } = quietHours(setting);

  return (
    <Screen title="Reminders">
      {status === "denied" ? <AccessNotice kind="water" /> : null}
      <NotificationSwitch
        kind="water"
        detail="Only when you are behind your goal"
        value={setting.enabled}
        onChange={(enabled) => save({ enabled })}
      />
      {setting.enabled && status === "allowed" ? (
        <IntervalChoice
          value={setting.intervalHours}
          onChange={(intervalHours) => save({ intervalHours })}
        />
      ) : null}
      <NotificationSwitch
        kind="heat"
        detail="An hour before the forecast turns High, and Extreme"
        value={setting.heatWarnings}
        onChange={(heatWarnings) => save({ heatWarnings })}
      />
      <List title="Waking hours">
        <TimeRow
          label="Up at"
          value={waking.start}
          onChange={(start) => save({ waking: { ...waking, start } })}
        />
        <TimeRow
          label="Asleep at"
          value={waking.end}
          onChange={(end) => save({ waking: { ...waking, end } })}
        />
      </List>
      <List title="Quiet hours">
        <SwitchRow
          title="Follow waking hours"
          detail={start === end ? "No quiet hours" : `Quiet ${start}–${end}`}
          value={quiet === null}
          onChange={(follows) => save({ quiet: follows ? null : { start, end } })}
        />
        {quiet ? (
          <TimeRow
            label="Quiet from"
            value={start}
            onChange={(start) => save({ quiet: { start, end } })}
          />
        ) : null}
        {quiet ? (
          <TimeRow
            label="Quiet until"
            value={end}
            onChange={(end) => save({ quiet: { start, end } })}
          />
        ) : null}
      </List>
    </Screen>
  );
}
