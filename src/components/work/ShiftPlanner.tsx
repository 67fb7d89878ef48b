import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EnterReadingButton } from "@/components/heat/EnterReadingButton";
import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { StateMessage } from "@/components/ui/StateMessage";
import { useAction } from "@/hooks/use-action";
import { useHeat } from "@/hooks/use-heat";
import { useSettings } from "@/hooks/use-settings";
import { whereOf, type TypedOrigin } from "@/lib/weather/reading";
import { WHERE_NAMES } from "@/lib/weather/reading-wording";
import { startShift } from "@/lib/work/edit-shift";
import { planFor } from "@/lib/work/shift";
import { workReading } from "@/lib/work/work-reading";
import { layout } from "@/theme";
import { JobChoices } from "./JobChoices";
import { PlanCard } from "./PlanCard";

export function ShiftPlanner(): ReactNode {
  const { readings } = useHeat();
  const { workload, sun } = useSettings("work");
  const start = useAction(startShift, "Couldn't start the shift");
  const [where, setWhere] = useState<TypedOrigin>(whereOf(readings[0]?.origin ?? "outdoor"));
  const reading = workReading(readings, where);
  const job = reading && { reading, workload, sun };

  return (
    <>
      <Choice hideLabel label="Where" options={WHERE_NAMES} value={where} onChange={setWhere} />
      <JobChoices where={where} />
      {job ? (
        <>
          <PlanCard job={job} />
          <View style={layout.wrap}>
            {planFor(job).kind === "caution" ? null : (
              <Button grow icon="play" label="Start shift" onPress={() => start.mutate(job)} />
            )}
            <EnterReadingButton where={where} />
          </View>
        </>
      ) : (
        <StateMessage
          icon="thermometer"
          title="No fresh reading"
          text="A plan needs the temperature and humidity of the last hour."
        >
          <EnterReadingButton look="primary" where={where} />
        </StateMessage>
      )}
    </>
  );
}
