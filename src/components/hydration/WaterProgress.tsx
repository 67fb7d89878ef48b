import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Ring } from "@/components/ui/Ring";
import { Text } from "@/components/ui/Text";
import { useDay } from "@/hooks/use-diary";
import { useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { percentDrunk } from "@/lib/hydration/progress";
import { goalPhrase, remainingPhrase } from "@/lib/hydration/water-wording";
import { formatVolume } from "@/lib/units";
import { layout } from "@/theme";
import { waterTone } from "./water-tone";

export function WaterProgress(): ReactNode {
  const day = useDay(useToday());
  const units = useUnits();
  const tone = waterTone(day);
  return (
    <View style={layout.row}>
      <Ring label="Water today" percent={percentDrunk(day)} tone={tone} />
      <View style={layout.fill}>
        <View style={styles.amounts}>
          <Text testID="water-total" variant="title">
            {formatVolume(day.totalMl, units)}
          </Text>
          <Text
            testID="water-goal"
            variant="small"
            ink="neutral"
          >{`of ${goalPhrase(day, units)}`}</Text>
        </View>
        <Text testID="water-remaining" variant="smallStrong" ink={tone}>
          {remainingPhrase(day, units)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
