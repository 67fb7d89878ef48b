import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";
import { useCardInnerWidth } from "@/components/ui/Card";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import type { Day } from "@/lib/diary/day";
import { intakePhrase } from "@/lib/hydration/water-wording";
import { dayName, formatDate } from "@/lib/time/time-wording";
import { space, useColors } from "@/theme";
import { waterTone } from "./water-tone";

const HEIGHT = 120;
const BAR_WIDTH = 20;
const MARK_WIDTH = 32;

export function WeekChart({ week }: { week: Day[] }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const units = useUnits();
  const width = useCardInnerWidth();

  const mostMl = Math.max(...week.flatMap((day) => [day.totalMl, day.goalMl]));
  const height = (ml: number): number => (ml / mostMl) * (HEIGHT - 2);
  const centre = (index: number): number => ((index + 0.5) * width) / week.length;
  const goalMarks = week.map(
    (day, index) =>
      `M${centre(index) - MARK_WIDTH / 2} ${HEIGHT - height(day.goalMl)}h${MARK_WIDTH}`,
  );

  return (
    <View style={styles.chart}>
      <Svg aria-hidden width={width} height={HEIGHT} style={styles.drawing}>
        <Path d={`M0 ${HEIGHT}H${width}`} stroke={colors.border} strokeWidth={2} />
        {week.map((day, index) => (
          <Rect
            key={day.dateKey}
            x={centre(index) - BAR_WIDTH / 2}
            y={HEIGHT - height(day.totalMl)}
            width={BAR_WIDTH}
            height={height(day.totalMl)}
            rx={6}
            fill={colors.mark[waterTone(day)]}
          />
        ))}
        <Path
          d={goalMarks.join("")}
          stroke={colors.ink.main}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      </Svg>
      {week.map((day) => (
        <Tappable
          key={day.dateKey}
          aria-label={`${dayName(day.dateKey, today)}, ${intakePhrase(day, units)}`}
          onPress={() => navigation.navigate("Day", { dateKey: day.dateKey })}
          style={styles.day}
        >
          <Text
            variant="caption"
            ink={day.dateKey === today ? "action" : "neutral"}
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(day.dateKey, "weekday")}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  drawing: { position: "absolute" },
  day: { flex: 1, alignItems: "center", paddingTop: HEIGHT + space.xs },
});
