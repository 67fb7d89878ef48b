import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";
import { useColors, type Tone } from "@/theme";
import { Text } from "./Text";

const SIZE = 64;
const STROKE = 7;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: "none", strokeWidth: STROKE };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = { label: string; percent: number; tone: Tone };

export function Ring({ label, percent, tone }: Props): ReactNode {
  const colors = useColors();
  const gap = LENGTH * (1 - Math.min(100, percent) / 100);
  const shownGap = useSharedValue(gap);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: shownGap.get() }));
  // withTiming jumps to the end when the phone asks for reduced motion.
  useEffect(() => shownGap.set(withTiming(gap)), [gap, shownGap]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={`${percent}%`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.wash[tone]} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={colors.mark[tone]}
          strokeLinecap="round"
          strokeDasharray={LENGTH}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text variant="smallStrong" ink={tone} maxFontSizeMultiplier={1.2}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
