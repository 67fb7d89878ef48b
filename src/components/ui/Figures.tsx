import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles } from "@/theme";
import { Text } from "./Text";

type Props = {
  figures: { name: string; value: string }[];
  onBand?: boolean;
  greyed?: boolean;
};

/** Figures in soft tiles, or in translucent chips on the band. */
export function Figures({ figures, onBand, greyed }: Props): ReactNode {
  const styles = useStyles();
  const strongInk = onBand ? "onBand" : "main";
  const softInk = onBand ? "onBandSoft" : "neutral";
  return (
    <View style={layout.wrap}>
      {figures.map(({ name, value }) => (
        <View
          key={name}
          accessible
          aria-label={`${name}, ${value}`}
          style={[styles.tile, onBand && styles.chip]}
        >
          <Text
            variant={onBand ? "strong" : "heading"}
            ink={greyed ? softInk : strongInk}
            style={layout.centredText}
          >
            {value}
          </Text>
          <Text variant="caption" ink={softInk} style={layout.centredText}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.wash.neutral,
  },
  chip: { paddingHorizontal: 2, paddingVertical: space.sm, backgroundColor: colors.bandChip },
}));
