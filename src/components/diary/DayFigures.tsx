import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { riskTone } from "@/components/heat/risk-tone";
import { waterTone } from "@/components/hydration/water-tone";
import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";
import { useUnits } from "@/hooks/use-settings";
import type { Day } from "@/lib/diary/day";
import { formatScore } from "@/lib/heat/risk-label";
import { percentDrunk } from "@/lib/hydration/progress";
import { intakePhrase, intakeVerdict } from "@/lib/hydration/water-wording";
import { formatTemperature } from "@/lib/units";
import { space, type Tone } from "@/theme";

const COLUMN_WIDTH = 110;

/** A day's highest heat beside its water. */
export function DayFigures({ day }: { day: Day }): ReactNode {
  const units = useUnits();
  const { maxRisk, maxTempC } = day;
  const percent = percentDrunk(day);
  return (
    <View style={styles.columns}>
      {maxRisk !== null && maxTempC !== null ? (
        <Column
          title={formatScore(maxRisk)}
          percent={maxRisk}
          tone={riskTone(maxRisk)}
          detail={`${day.maxTempOrigin === "indoor" ? "Room" : "Air"} up to ${formatTemperature(maxTempC, units)}`}
        />
      ) : (
        <Column title="No reading" />
      )}
      {day.totalMl > 0 ? (
        <Column
          title={intakeVerdict(day) ?? `${percent}% of goal`}
          percent={percent}
          tone={waterTone(day)}
          detail={intakePhrase(day, units)}
        />
      ) : (
        <Column title={intakePhrase(day, units)} />
      )}
    </View>
  );
}

type ColumnProps = { title: string; percent?: number; tone?: Tone; detail?: string };

function Column({ title, percent = 0, tone = "neutral", detail }: ColumnProps): ReactNode {
  const flexBasis = COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.column, { flexBasis }]}>
      <Text variant="strong" ink={tone}>
        {title}
      </Text>
      <Meter percent={percent} tone={tone} />
      {detail ? (
        <Text variant="small" ink="neutral">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
