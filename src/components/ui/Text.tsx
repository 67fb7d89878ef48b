import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { typeScale, useColors, type Ink } from "@/theme";

type Props = TextProps & { variant?: keyof typeof typeScale; ink?: Ink };

// Already large, these grow less than body text, as the phones' own headlines do.
const MAX_GROWTH: Partial<Record<keyof typeof typeScale, number>> = {
  score: 1.2,
  display: 1.2,
  title: 1.4,
};

export function Text({ variant = "body", ink = "main", style, ...rest }: Props): ReactNode {
  const color = useColors().ink[ink];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[typeScale[variant], { color }, style]}
      {...rest}
    />
  );
}
