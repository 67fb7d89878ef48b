import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { riskTone } from "@/components/heat/risk-tone";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { endOf, formatRun, worstHour, type Run } from "@/lib/heat/hours";
import { size, useColors } from "@/theme";
import type { GraphScale } from "./graph-scale";

type Props = { peak: Run; scale: GraphScale; onPress: () => void };

/** The highlight behind the peak's hours. Its head stands above them and opens Peak detail. */
export function PeakBlock({ peak, scale, onPress }: Props): ReactNode {
  const tone = riskTone(worstHour(peak).score);
  const left = scale.x(peak[0].time);
  const width = scale.x(endOf(peak).time) - left;
  return (
    <Tappable
      aria-label={`Peak, ${formatRun(peak)}`}
      hitSlop={Math.max(0, size.target - width) / 2}
      onPress={onPress}
      style={[
        styles.block,
        { left, width, height: scale.y(0), backgroundColor: useColors().wash[tone] },
      ]}
    >
      <Text variant="smallStrong" ink={tone} allowFontScaling={false} style={styles.label}>
        Peak ›
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    alignItems: "center",
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  label: { width: size.target, marginTop: 8, textAlign: "center" },
});
