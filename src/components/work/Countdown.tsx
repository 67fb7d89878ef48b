import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Meter } from "@/components/ui/Meter";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useTicker } from "@/hooks/use-now";
import { SECOND } from "@/lib/time/durations";
import { needsNewReading, periodAt, type Shift } from "@/lib/work/shift";
import {
  formatCountdown,
  OLD_READING_ADVICE,
  periodInstruction,
  periodName,
} from "@/lib/work/work-wording";
import { layout } from "@/theme";

export function Countdown({ shift }: { shift: Shift }): ReactNode {
  const now = useTicker(SECOND);
  const period = periodAt(shift, now);
  return (
    <Card>
      <CardTitle
        icon={period?.activity === "rest" ? "umbrella" : "tool"}
        title={periodName(period)}
        detail={periodInstruction(period)}
      />
      {period ? (
        <>
          <Text role="timer" variant="score" style={layout.centredText}>
            {formatCountdown(period.until - now)}
          </Text>
          <Meter
            tone="action"
            percent={(100 * (now - period.from)) / (period.until - period.from)}
          />
        </>
      ) : null}
      {needsNewReading(shift, now) ? (
        <Notice icon="thermometer" tone="high" text={`Take a new reading. ${OLD_READING_ADVICE}`} />
      ) : null}
    </Card>
  );
}
