import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space, type Tone } from "@/theme";
import { Card } from "./Card";
import { IconSquare, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; tone?: Tone; title: string; text: string; children?: ReactNode };

/** An empty, waiting or failed state. Its children are the buttons that lead on. */
export function StateMessage({ icon, tone, title, text, children }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <IconSquare name={icon} tone={tone} />
        <Text role="heading" variant="heading" style={layout.centredText}>
          {title}
        </Text>
        <Text ink="neutral" style={layout.centredText}>
          {text}
        </Text>
      </View>
      {children ? <View style={layout.wrap}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { alignItems: "center", gap: space.sm } });
