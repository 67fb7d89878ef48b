import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { formatScore } from "@/lib/heat/risk-label";
import { riskTone } from "./risk-tone";

export function RiskTag({ score }: { score: number }): ReactNode {
  return <Tag text={formatScore(score)} tone={riskTone(score)} />;
}
