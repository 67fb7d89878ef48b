import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EnterReadingButton } from "@/components/heat/EnterReadingButton";
import { AccessNotice } from "@/components/settings/AccessNotice";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/use-action";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { whereOf } from "@/lib/weather/reading";
import { endShift } from "@/lib/work/edit-shift";
import type { Shift } from "@/lib/work/shift";
import { layout } from "@/theme";
import { Countdown } from "./Countdown";
import { JobChoices } from "./JobChoices";
import { PlanCard } from "./PlanCard";

export function RunningShift({ shift }: { shift: Shift }): ReactNode {
  const { status, lacksExactAlarms } = useNotificationAccess("shift");
  const where = whereOf(shift.reading.origin);
  const [isEnding, setIsEnding] = useState(false);
  const end = useAction(endShift, "Couldn't end the shift");
  const allow = useAction(
    (app) => app.notifications.openExactAlarmSettings(),
    "Couldn't open settings",
  );
  return (
    <>
      <AccessNotice kind="shift" />
      {status === "allowed" && lacksExactAlarms ? (
        <Notice
          icon="bell"
          tone="high"
          text="Exact alarms are not allowed, so alerts to rest can be up to an hour late."
          action={{ label: "Allow exact alarms", onPress: allow.mutate }}
        />
      ) : null}
      <Countdown shift={shift} />
      <View style={layout.wrap}>
        <EnterReadingButton where={where} />
        <Button grow look="destructive" label="End shift" onPress={() => setIsEnding(true)} />
      </View>
      {isEnding ? (
        <ConfirmSheet
          title="End this shift?"
          text="The countdown and its alerts will stop."
          confirmLabel="End it"
          onConfirm={end.mutate}
          onClose={() => setIsEnding(false)}
        />
      ) : null}
      <PlanCard job={shift} />
      <JobChoices where={where} />
    </>
  );
}
