export type { Colors, Ink, Tone } from "./colors";
export { themedStyles, ThemeProvider, useColors } from "./theme-context";
export { layout, radius, size, space, typeScale } from "./tokens";
