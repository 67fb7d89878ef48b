import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Sum } from "@/components/ui/Sum";
import { useSettings } from "@/hooks/use-settings";
import { factorNames } from "@/lib/heat/heat-wording";
import { formatScore } from "@/lib/heat/risk-label";
import type { Conditions } from "@/lib/heat/risk-score";
import { scoreBreakdown } from "@/lib/heat/score-breakdown";

export function BreakdownCard({
  conditions,
  detail,
}: {
  conditions: Conditions;
  detail: string;
}): ReactNode {
  const profile = useSettings("profile");
  const { score, parts, caps } = scoreBreakdown(conditions, profile);
  const names = factorNames(conditions, profile);
  return (
    <Card testID="score-breakdown">
      <CardTitle icon="layers" title="What makes the score" detail={detail} />
      <Sum
        terms={parts.map(({ factor, points }) => ({ name: names[factor], amount: points }))}
        total={{ name: "Your score", text: formatScore(score) }}
        format={String}
      />
      {caps.length > 0 ? <Notice text={caps.join(" ")} /> : null}
    </Card>
  );
}
