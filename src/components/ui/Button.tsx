import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type PressableProps } from "react-native";
import { radius, size, space, useColors, type Colors, type Ink } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const LOOKS = {
  primary: { ink: "onFill", background: (colors) => colors.fill.action },
  soft: { ink: "action", background: (colors) => colors.wash.action },
  water: { ink: "water", background: (colors) => colors.wash.water },
  destructive: { ink: "onFill", background: (colors) => colors.fill.danger },
  onBand: { ink: "onBright", background: (colors) => colors.bright.action },
} satisfies Record<string, { ink: Ink; background: (colors: Colors) => string }>;

type Props = Pick<PressableProps, "disabled" | "aria-label"> & {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  large?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  onPress,
  look = "primary",
  icon,
  large,
  grow,
  busy,
  disabled,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const { ink, background } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={[
        styles.button,
        large && styles.large,
        grow && styles.grow,
        { backgroundColor: background(colors) },
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={colors.ink[ink]} /> : null}
      {icon && !busy ? <Icon name={icon} ink={ink} size={18} /> : null}
      <Text variant="strong" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  large: { minHeight: size.largeTarget },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
