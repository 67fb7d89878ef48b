import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Points } from "@/components/ui/Points";
import { HOW_THE_SCORE_WORKS } from "@/lib/heat/heat-wording";

export function HowTheScoreWorks(): ReactNode {
  return (
    <Card>
      <CardTitle icon="help-circle" title="How the score works" />
      <Points points={HOW_THE_SCORE_WORKS} />
    </Card>
  );
}
