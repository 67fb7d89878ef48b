import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { Button } from "@/components/ui/Button";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { RunningShift } from "@/components/work/RunningShift";
import { ShiftPlanner } from "@/components/work/ShiftPlanner";
import { useAction } from "@/hooks/use-action";
import { useHeat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { useSetting, useSettings } from "@/hooks/use-settings";
import { BAND_START } from "@/lib/heat/risk-label";
import { clockTimeOf } from "@/lib/time/local-time";
import { endShift } from "@/lib/work/edit-shift";
import { recentStop, runningShift } from "@/lib/work/shift";
import { isCoveredByTable } from "@/lib/work/work-rest";
import { STOP_WORK_ADVICE } from "@/lib/work/work-wording";

export function WorkScreen(): ReactNode {
  return (
    <Screen title="Work and rest">
      <WorkGuidance />
    </Screen>
  );
}

function WorkGuidance(): ReactNode {
  const now = useNow();
  const work = useSettings("work");
  const isCovered = useSetting("profile", isCoveredByTable);
  const isMild = useHeat().readings.every(({ score }) => score < BAND_START.Moderate);
  const acknowledge = useAction(endShift);
  const shift = runningShift(work, now);
  const stoppedAt = recentStop(work, now);

  if (!isCovered) {
    return (
      <StateMessage
        icon="umbrella"
        tone="high"
        title={isMild ? "Avoid work when it is hot" : "Avoid work in this heat"}
        text="Work and rest times aren't safe for anyone under 18, 65+ or heat-sensitive. Leave physical work for cool hours, and ask a doctor if you can't."
      />
    );
  }
  if (stoppedAt) {
    return (
      <StateMessage
        icon="alert-octagon"
        tone="extreme"
        title="Stop work now"
        text={`Your shift was ended at ${clockTimeOf(stoppedAt)}: it is too hot for ${work.workload} work where you are. ${STOP_WORK_ADVICE}`}
      >
        <Button grow label="I have stopped" onPress={acknowledge.mutate} />
      </StateMessage>
    );
  }
  return (
    <>
      {shift ? <RunningShift shift={shift} /> : <ShiftPlanner />}
      <Text variant="small" ink="neutral">
        These times are from NIOSH, the US workplace health institute. They assume a fit, rested,
        hydrated worker under 40 in ordinary clothes. If that isn't you, rest more.
      </Text>
    </>
  );
}
