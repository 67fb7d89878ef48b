import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { riskTone } from "@/components/heat/risk-tone";
import { Figures } from "@/components/ui/Figures";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { useIsOffline } from "@/hooks/use-weather-refresh";
import { formatFeelsLike, formatHumidity, formatUv } from "@/lib/heat/heat-wording";
import { formatScore, riskLabel } from "@/lib/heat/risk-label";
import { formatTemperature } from "@/lib/units";
import type { CurrentReading } from "@/lib/weather/current-readings";
import { readingCaption } from "@/lib/weather/reading-wording";
import { layout, radius, space, useColors } from "@/theme";

type Props = { lead: CurrentReading; refreshing: boolean; onRefresh: () => void };

export function ScoreHero({ lead, refreshing, onRefresh }: Props): ReactNode {
  const isOffline = useIsOffline();
  const colors = useColors();
  const units = useUnits();
  const isGreyed = !lead.isFresh || (isOffline && lead.origin === "weather");
  const labelColor = colors.bright[isGreyed ? "neutral" : riskTone(lead.score)];

  return (
    <>
      <View style={layout.row}>
        <View
          accessible
          aria-label={`${isGreyed ? "Earlier heat risk" : "Heat risk"} ${formatScore(lead.score)}`}
          style={styles.score}
        >
          <Text
            testID="today-risk-score"
            variant="score"
            ink="onBand"
            style={isGreyed ? { color: labelColor } : null}
          >
            {lead.score}
          </Text>
          <View style={[styles.label, { backgroundColor: labelColor }]}>
            <Text testID="today-risk-label" variant="heading" ink="onBright">
              {riskLabel(lead.score)}
            </Text>
          </View>
        </View>
        <IconButton
          icon="refresh-cw"
          ink="onBandSoft"
          label="Refresh weather"
          disabled={refreshing}
          onPress={onRefresh}
        />
      </View>
      <Text testID="today-source" variant="small" ink="onBandSoft" style={styles.source}>
        {readingCaption(lead, useNow())}
      </Text>
      <Figures
        onBand
        greyed={isGreyed}
        figures={[
          { name: "Air", value: formatTemperature(lead.tempC, units) },
          { name: "Feels like", value: formatFeelsLike(lead.feelsLikeC, units) },
          { name: "Humidity", value: formatHumidity(lead.humidityPct) },
          { name: "UV index", value: formatUv(lead.uvIndex) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  score: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
  },
  label: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: radius.round },
  source: { marginBottom: 10 },
});
