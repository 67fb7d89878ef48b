import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size, type Ink } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type Props = { icon: IconName; label: string; onPress: () => void; ink?: Ink; disabled?: boolean };

export function IconButton({ icon, label, onPress, ink, disabled }: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} ink={ink} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.target, alignItems: "center", justifyContent: "center" },
});
