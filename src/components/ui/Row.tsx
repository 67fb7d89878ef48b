import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, size, space, type Ink, type Tone } from "@/theme";
import { Icon, IconSquare, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  ink?: Ink;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** A control of its own, which takes the chevron's place. */
  accessory?: ReactNode;
  testID?: string;
};

export function Row({
  title,
  detail,
  value,
  icon,
  tone,
  ink,
  onPress,
  checked,
  accessory,
  testID,
}: Props): ReactNode {
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : null}
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <Text variant="strong" ink={ink} style={styles.text}>
            {title}
          </Text>
          {value ? (
            <Text ink="neutral" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="small" ink="neutral">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  const bodyStyle = [styles.body, accessory ? styles.besideAccessory : null];

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Tappable
          role={isCheckbox ? "checkbox" : "button"}
          aria-checked={checked}
          aria-label={[title, value, detail].filter(Boolean).join(", ")}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
          {isCheckbox ? (
            <Icon
              name={checked ? "check-square" : "square"}
              ink={checked ? "action" : "neutral"}
              size={24}
            />
          ) : null}
          {isCheckbox || accessory ? null : <Icon name="chevron-right" />}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.largeTarget,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  besideAccessory: { paddingRight: space.sm },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  text: { maxWidth: "100%" },
  accessory: { paddingRight: space.md },
});
