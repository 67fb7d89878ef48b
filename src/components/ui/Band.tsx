import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { useColors } from "@/theme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Band(props: ViewProps): ReactNode {
  return (
    <LinearGradient colors={useColors().band} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />
  );
}
