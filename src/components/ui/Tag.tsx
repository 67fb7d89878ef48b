import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useColors, type Tone } from "@/theme";
import { Text } from "./Text";

export function Tag({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().wash[tone] }]}>
      <Text variant="smallStrong" ink={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: radius.control },
});
