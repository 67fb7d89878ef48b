import type { ReactNode } from "react";
import { riskTone } from "@/components/heat/risk-tone";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { formatRun, worstHour, type ForecastDay, type Run } from "@/lib/heat/hours";
import { formatScore } from "@/lib/heat/risk-label";

type Props = { peak: Run | undefined; day: ForecastDay; onPress: () => void };

export function PeakSummary({ peak, day, onPress }: Props): ReactNode {
  return (
    <List title="Peak danger" testID="peak-summary">
      {peak ? (
        <Row
          icon="alert-triangle"
          tone={riskTone(worstHour(peak).score)}
          title={formatRun(peak)}
          detail={`Up to ${formatScore(worstHour(peak).score)}`}
          onPress={onPress}
        />
      ) : (
        <Row icon="check" tone="low" title={`No significant peak ${day}`} />
      )}
    </List>
  );
}
