import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/theme";
import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

type Props = { label?: string; hint?: string; error?: string; children: ReactNode };

/** A control with its label above it, and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={layout.tightStack}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? <ErrorText text={error} /> : null}
      {hint && !error ? (
        <Text variant="small" ink="neutral">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
