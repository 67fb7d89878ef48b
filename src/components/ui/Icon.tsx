import Feather from "@expo/vector-icons/Feather";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors, type Ink, type Tone } from "@/theme";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; ink?: Ink; size?: number };

export const Icon = memo(function Icon({ name, ink = "neutral", size = 20 }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColors().ink[ink]} />;
});

export function IconSquare({ name, tone = "action" }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.square, { backgroundColor: useColors().wash[tone] }]}>
      <Icon name={name} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 38,
    height: 38,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
});
