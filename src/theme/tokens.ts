import { StyleSheet } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 14, tile: 16, card: 20, sheet: 24, round: 999 };

export const size = { target: 48, largeTarget: 56, bandOverlap: 28 };

export const typeScale = StyleSheet.create({
  score: { fontSize: 64, lineHeight: 68, fontWeight: "800", letterSpacing: -2 },
  display: { fontSize: 36, lineHeight: 41, fontWeight: "800", letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "800", letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "800", letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: "700" },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "800",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
});

/** Arrangements that recur. Those that wrap let large text push things onto a new line. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  centredText: { textAlign: "center" },
});
