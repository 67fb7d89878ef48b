import { useState, type ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { useCheckIns } from "@/hooks/use-diary";
import { useNow } from "@/hooks/use-now";
import { useToggled } from "@/hooks/use-toggled";
import {
  EXHAUSTION_SYMPTOMS,
  triage,
  URGENT_SYMPTOMS,
  type Feeling,
  type Symptom,
  type Trend,
} from "@/lib/check-in/check-in";
import { TREND_NAMES } from "@/lib/check-in/check-in-wording";
import { recheckAt } from "@/lib/check-in/recheck";
import { MINUTE } from "@/lib/time/durations";
import { SymptomList } from "./SymptomList";

const ACTIONS = { call: "Get help now", cool: "Save and see what to do", fine: "I feel fine" };

export function FeelingForm({ onDone }: { onDone: (feeling: Feeling) => void }): ReactNode {
  const now = useNow();
  const dueAt = recheckAt(useCheckIns(), now);
  const isRecheck = dueAt !== null;
  const [symptoms, toggle] = useToggled<Symptom>();
  const [trend, setTrend] = useState<Trend | null>(null);
  const outcome = triage({ symptoms, trend });
  const needsTrend = isRecheck && dueAt <= now + MINUTE && trend === null && outcome === "cool";

  const trendChoice = (
    <Choice
      label="Since your last check-in"
      options={TREND_NAMES}
      value={trend}
      onChange={setTrend}
    />
  );
  const saveButton = (
    <Button
      large
      look={outcome === "call" ? "destructive" : "primary"}
      label={ACTIONS[outcome]}
      onPress={() => onDone({ symptoms, trend })}
    />
  );
  return (
    <FormScreen
      title="How do you feel?"
      action={
        <>
          {isRecheck ? trendChoice : null}
          {needsTrend ? null : saveButton}
        </>
      }
    >
      <SymptomList
        title="Danger signs"
        symptoms={URGENT_SYMPTOMS}
        chosen={symptoms}
        onToggle={toggle}
      />
      <SymptomList
        title="Other signs"
        symptoms={EXHAUSTION_SYMPTOMS}
        chosen={symptoms}
        onToggle={toggle}
      />
    </FormScreen>
  );
}
