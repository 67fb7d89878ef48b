import type { ReactNode } from "react";
import { Choice } from "@/components/ui/Choice";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-settings";
import type { TypedOrigin } from "@/lib/weather/reading";
import { chooseJob } from "@/lib/work/edit-shift";

const WORKLOADS = { light: "Light", moderate: "Moderate", heavy: "Heavy" };
const WORKLOAD_HINTS = {
  light: "Driving, inspecting, light hand tools",
  moderate: "Steady walking, carrying, raking",
  heavy: "Digging, climbing, heavy lifting",
};
const SUN = { full: "Full sun", cloudy: "Cloudy", shade: "Shade" };

export function JobChoices({ where }: { where: TypedOrigin }): ReactNode {
  const { workload, sun } = useSettings("work");
  const choose = useAction(chooseJob);
  return (
    <>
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
          hint="Night counts as shade. Change it when the sun comes out."
          options={SUN}
          value={sun}
          onChange={(sun) => choose.mutate({ sun })}
        />
      ) : null}
    </>
  );
}
