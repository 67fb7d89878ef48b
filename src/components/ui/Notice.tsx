import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useColors, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { useAnnouncement } from "./use-announcement";

type Props = {
  text: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function Notice({ text, icon = "info", tone = "action", action }: Props): ReactNode {
  // The default tone is for information that can wait to be read.
  useAnnouncement(tone === "action" ? null : text);
  return (
    <View style={[styles.notice, { backgroundColor: useColors().wash[tone] }]}>
      <View style={styles.message}>
        <Icon name={icon} ink={tone} size={18} />
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
      {action ? (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="strong" ink="action">
            {action.label}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  text: { flexShrink: 1 },
  action: { flexShrink: 1, justifyContent: "center", paddingHorizontal: space.lg },
});
