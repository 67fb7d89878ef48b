import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { themedStyles, typeScale, type Ink } from "@/theme";

type Variant = keyof typeof typeScale;
type Props = TextProps & { variant?: Variant; ink?: Ink };

// Already large, these grow less than body text, as the phones' own headlines do.
const MAX_GROWTH: Partial<Record<Variant, number>> = { score: 1.2, display: 1.2, title: 1.4 };

export function Text({ variant = "body", ink = "main", style, ...rest }: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[typeScale[variant], inks[ink], style]}
      {...rest}
    />
  );
}

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors.ink).map(([ink, color]) => [ink, { color }])),
);
