import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { MeasureField } from "@/components/forms/MeasureField";
import { Choice } from "@/components/ui/Choice";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ProfileForm } from "@/hooks/use-profile-form";
import { ACTIVITY_NAMES, AGE_NAMES, BODY_WEIGHT, FLUID_LIMIT } from "@/lib/profile/profile";

const ACTIVITY_HINTS = {
  low: "Mostly sitting or resting",
  moderate: "Walking, errands, light work",
  high: "Hard physical work or sport",
};

type Props = { form: ProfileForm; alwaysAskLimit?: boolean };

export function ProfileQuestions({ form: { control }, alwaysAskLimit }: Props): ReactNode {
  const { field: age } = useController({ control, name: "ageBand" });
  const { field: activity } = useController({ control, name: "activity" });
  const { field: sensitive } = useController({ control, name: "heatSensitive" });
  const { field: limited } = useController({ control, name: "hasFluidLimit" });
  const weight = useWatch({ control, name: "weightKg" });
  const asksLimit = alwaysAskLimit || limited.value || sensitive.value || age.value === "65plus";

  return (
    <>
      <Choice label="Age" options={AGE_NAMES} value={age.value} onChange={age.onChange} />
      <Choice
        label="Activity"
        hint={ACTIVITY_HINTS[activity.value]}
        options={ACTIVITY_NAMES}
        value={activity.value}
        onChange={activity.onChange}
      />
      <MeasureField
        control={control}
        name="weightKg"
        label="Weight"
        measure={BODY_WEIGHT}
        note="Optional; it sets the water goal."
      />
      {age.value === "under18" && weight.text.trim() === "" ? (
        <Notice text="Without a weight, the water goal is an adult's estimate, which may be too much for a child." />
      ) : null}
      <List>
        <SwitchRow
          title="Heat-sensitive condition"
          detail="Such as heart, lung or kidney disease, diabetes, pregnancy, or some medicines"
          value={sensitive.value}
          onChange={sensitive.onChange}
        />
        {asksLimit ? (
          <SwitchRow
            title="Fluid limit"
            detail="Has a doctor limited how much you may drink?"
            value={limited.value}
            onChange={limited.onChange}
          />
        ) : null}
      </List>
      {limited.value ? (
        <MeasureField
          control={control}
          name="fluidLimitMl"
          label="Daily limit"
          measure={FLUID_LIMIT}
          note="Your goal will never be above it."
        />
      ) : null}
    </>
  );
}
