import type { ReactNode } from "react";
import { View } from "react-native";
import { RiskTag } from "@/components/heat/RiskTag";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useUnits } from "@/hooks/use-settings";
import { formatConditions } from "@/lib/heat/heat-wording";
import type { ScoredHour } from "@/lib/heat/hours";
import { layout, radius, space, themedStyles } from "@/theme";

type Props = { hour: ScoredHour; points: ScoredHour[]; onSelect: (at: number | undefined) => void };

/** An hour on the graph is narrower than a thumb, so arrows step through them too. */
export function HourFigures({ hour, points, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const earlier = points[points.indexOf(hour) - 1];
  const later = points[points.indexOf(hour) + 1];
  return (
    <View style={styles.tile}>
      <IconButton
        icon="chevron-left"
        label="Earlier hour"
        disabled={!earlier}
        onPress={() => onSelect(earlier?.at)}
      />
      <View testID="hour-figures" accessible aria-live="polite" style={styles.figures}>
        <View style={styles.heading}>
          <Text variant="heading">{hour.time}</Text>
          <RiskTag score={hour.score} />
        </View>
        <Text variant="small" ink="neutral" style={layout.centredText}>
          {formatConditions(hour, useUnits())}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label="Later hour"
        disabled={!later}
        onPress={() => onSelect(later?.at)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.wash.neutral,
  },
  figures: { flex: 1, gap: space.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
}));
