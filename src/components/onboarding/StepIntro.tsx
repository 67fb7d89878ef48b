import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { layout } from "@/theme";

const STEPS = 3;

export function StepIntro({ step, text }: { step: number; text: string }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Text variant="overline" ink="action">{`Step ${step} of ${STEPS}`}</Text>
      <Text>{text}</Text>
    </View>
  );
}
