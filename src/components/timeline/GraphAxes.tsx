import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { MAX_SCORE } from "@/lib/heat/risk-score";
import type { ClockTime } from "@/lib/time/local-time";
import { themedStyles } from "@/theme";
import type { GraphScale } from "./graph-scale";

export const GRID_SCORES = [0, 25, 50, 75, 100];
const LABELLED_HOURS = ["06", "09", "12", "15", "18", "21"];
const LABEL = { width: 24, height: 16 };
const NOW_WIDTH = 36;

/** Screen readers skip these labels, and get each hour's figures from its button. */
export function GraphAxes({
  scale,
  nowTime,
}: {
  scale: GraphScale;
  nowTime: ClockTime | null;
}): ReactNode {
  const styles = useStyles();
  const labels = [
    ...GRID_SCORES.map((score) => ({
      text: String(score),
      left: 0,
      top: scale.y(score) - LABEL.height / 2,
    })),
    ...LABELLED_HOURS.map((hour) => ({
      text: hour,
      left: scale.x(`${hour}:00`) - LABEL.width / 2,
      top: scale.y(0) + 8,
    })),
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {labels.map(({ text, ...position }) => (
        <Text
          key={text}
          variant="caption"
          ink="neutral"
          allowFontScaling={false}
          style={[styles.label, position]}
        >
          {text}
        </Text>
      ))}
      {nowTime ? (
        <Text
          variant="caption"
          ink="onFill"
          allowFontScaling={false}
          style={[
            styles.label,
            styles.now,
            { left: scale.x(nowTime) - NOW_WIDTH / 2, top: scale.y(MAX_SCORE) - LABEL.height },
          ]}
        >
          Now
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { position: "absolute", width: LABEL.width, textAlign: "center" },
  now: { width: NOW_WIDTH, borderRadius: LABEL.height / 2, backgroundColor: colors.fill.action },
}));
