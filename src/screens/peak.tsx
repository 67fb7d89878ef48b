import type { ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "@/components/frame/Screen";
import { BreakdownCard } from "@/components/heat/BreakdownCard";
import { RiskTag } from "@/components/heat/RiskTag";
import { Card } from "@/components/ui/Card";
import { Figures } from "@/components/ui/Figures";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { useHeat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { labelAdvice } from "@/lib/heat/advice";
import { formatHumidity, formatUv } from "@/lib/heat/heat-wording";
import { daytimePoints, foreignClock, formatRun, maxTempC, worstHour } from "@/lib/heat/hours";
import { findPeak } from "@/lib/heat/peak";
import { formatTemperature } from "@/lib/units";
import type { ScreenProps } from "@/navigation/routes";
import { layout } from "@/theme";

export function PeakScreen({ route }: ScreenProps<"Peak">): ReactNode {
  const { day } = route.params;
  const now = useNow();
  const units = useUnits();
  const { hours } = useHeat();
  const peak = findPeak(daytimePoints(hours, now, day));
  if (!peak) {
    return (
      <Screen title="Peak detail">
        <StateMessage
          icon="trending-up"
          title="No peak to show"
          text="The forecast has changed. Go back to see the day."
        />
      </Screen>
    );
  }

  const worst = worstHour(peak);
  const clock = foreignClock(hours, now);
  return (
    <Screen title="Peak detail">
      <Card testID="peak-detail">
        <Text variant="overline" ink="neutral">
          {clock ? `${day}, local time (${clock})` : day}
        </Text>
        <View style={layout.spread}>
          <Text variant="title">{formatRun(peak)}</Text>
          <RiskTag score={worst.score} />
        </View>
        <Text>{labelAdvice(worst.score, "forecast")}</Text>
        <Figures
          figures={[
            { name: "Hottest air", value: formatTemperature(maxTempC(peak), units) },
            { name: `Humidity, ${worst.time}`, value: formatHumidity(worst.humidityPct) },
            { name: `UV, ${worst.time}`, value: formatUv(worst.uvIndex) },
          ]}
        />
      </Card>
      <BreakdownCard conditions={worst} detail={`At ${worst.time}, the worst hour`} />
    </Screen>
  );
}
