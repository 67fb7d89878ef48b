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
import { chooseJob, startShift } from "@/lib/work/edit-shift";
import { planFor } from "@/lib/work/shift";
import { workReading } from "@/lib/work/work-reading";
import { layout } from "@/theme";
import { PlanCard } from "./PlanCard";

const WORKLOADS = { light: "Light", moderate: "Moderate", heavy: "Heavy" };
const WORKLOAD_HINTS = {
  light: "Driving, inspecting, light hand tools",
  moderate: "Steady walking, carrying, raking",
  heavy: "Digging, climbing, heavy lifting",
};
const SUN = { full: "Full sun", cloudy: "Cloudy", shade: "Shade" };

export function ShiftPlanner(): ReactNode {
  const { readings } = useHeat();
  const { workload, sun } = useSettings("work");
  const choose = useAction(chooseJob);
  const start = useAction(startShift, "Couldn't start the shift");
  const [where, setWhere] = useState<TypedOrigin>(whereOf(readings[0]?.origin ?? "outdoor"));
  const reading = workReading(readings, where);
  const job = reading && { reading, workload, sun };

  return (
    <>
      <Choice hideLabel label="Where" options={WHERE_NAMES} value={where} onChange={setWhere} />
      <Choice
        label="Workload"
        hint={WORKLOAD_HINTS[workload]}
        options={WORKLOADS}
        value={workload}
        onChange={(workload) => choose.mutate({ workload })}
      />
      {where === "outdoor" ? (
        <Choice
          label="Sun"
          hint="At night, choose Shade"
          options={SUN}
          value={sun}
          onChange={(sun) => choose.mutate({ sun })}
        />
      ) : null}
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
