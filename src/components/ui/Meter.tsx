import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useColors, type Tone } from "@/theme";

/** A thin bar beside figures that say the same in words. */
export function Meter({ percent, tone }: { percent: number; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(100, percent)}%`, backgroundColor: colors.mark[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
