import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space, type Tone } from "@/theme";
import { Text } from "./Text";

type Props = { points: string[]; numbered?: boolean; tone?: Tone };

export function Points({ points, numbered, tone = "action" }: Props): ReactNode {
  return (
    <View style={numbered ? layout.stack : layout.tightStack}>
      {points.map((point, index) => (
        <View key={point} accessible style={styles.point}>
          <Text variant="strong" ink={tone}>
            {numbered ? `${index + 1}.` : "•"}
          </Text>
          <Text style={layout.fill}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: "row", gap: space.sm } });
