import type { ReactNode } from "react";
import { riskTone } from "@/components/heat/risk-tone";
import { Card, CardTitle } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { labelAdvice } from "@/lib/heat/advice";
import { formatConditions } from "@/lib/heat/heat-wording";
import { formatScore, isSafe } from "@/lib/heat/risk-label";
import { riskScore } from "@/lib/heat/risk-score";
import { readingCaption } from "@/lib/weather/reading-wording";
import { planFor, type Job } from "@/lib/work/shift";
import { drinkingAdvice, planName, STOP_WORK_ADVICE } from "@/lib/work/work-wording";

export function PlanCard({ job }: { job: Job }): ReactNode {
  const profile = useSettings("profile");
  const { reading } = job;
  const plan = planFor(job);
  const isCaution = plan.kind === "caution";
  const score = riskScore(reading, profile);
  const source = `${readingCaption(reading, useNow())}\n${formatConditions(reading, profile.units)}`;

  return (
    <Card testID="work-plan">
      <CardTitle
        icon={isCaution ? "alert-octagon" : "clock"}
        tone={isCaution ? "extreme" : "action"}
        title={planName(plan)}
        detail={source}
      />
      {/* The table understates humid heat, so its plan never stands alone at High or Extreme. */}
      {isSafe(score) || isCaution ? null : (
        <Notice
          icon="alert-triangle"
          tone={riskTone(score)}
          text={`Your risk is ${formatScore(score)}. ${labelAdvice(score, reading.origin)}`}
        />
      )}
      <Text>{isCaution ? STOP_WORK_ADVICE : drinkingAdvice(profile)}</Text>
    </Card>
  );
}
