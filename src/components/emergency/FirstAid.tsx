import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card, CardTitle } from "@/components/ui/Card";
import { Points } from "@/components/ui/Points";
import { Text } from "@/components/ui/Text";
import { useUnits } from "@/hooks/use-settings";
import {
  EXHAUSTION_SIGNS,
  EXHAUSTION_STEPS,
  STROKE_STEPS,
  strokeSigns,
} from "@/lib/emergency/first-aid";
import { layout, radius, space, useColors, type Tone } from "@/theme";

const SIGNS_WIDTH = 165;

/** Its children come straight after the steps for heat stroke. */
export function FirstAid({ children }: { children?: ReactNode }): ReactNode {
  return (
    <>
      <View style={layout.wrap}>
        <Signs
          tone="extreme"
          title="Heat stroke"
          action="Call now"
          signs={strokeSigns(useUnits())}
        />
        <Signs
          tone="high"
          title="Heat exhaustion"
          action="Cool down now"
          signs={EXHAUSTION_SIGNS}
        />
      </View>
      <Text variant="strong" style={layout.centredText}>
        Not sure? Treat it as heat stroke.
      </Text>
      <Card>
        <CardTitle icon="alert-octagon" tone="extreme" title="For heat stroke" />
        <Points numbered tone="extreme" points={STROKE_STEPS} />
      </Card>
      {children}
      <ExhaustionSteps />
    </>
  );
}

export function ExhaustionSteps(): ReactNode {
  return (
    <Card>
      <CardTitle icon="wind" tone="high" title="For heat exhaustion" />
      <Points numbered tone="high" points={EXHAUSTION_STEPS} />
    </Card>
  );
}

type SignsProps = { tone: Tone; title: string; action: string; signs: string[] };

function Signs({ tone, title, action, signs }: SignsProps): ReactNode {
  const flexBasis = SIGNS_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.signs, { flexBasis, backgroundColor: useColors().wash[tone] }]}>
      <View>
        <Text role="heading" variant="heading" ink={tone}>
          {title}
        </Text>
        <Text variant="strong">{action}</Text>
      </View>
      <Points tone={tone} points={signs} />
    </View>
  );
}

const styles = StyleSheet.create({
  signs: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
});
