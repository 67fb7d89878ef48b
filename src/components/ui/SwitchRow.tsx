import type { ComponentProps, ReactNode } from "react";
import { Switch } from "react-native";
import { useColors } from "@/theme";
import { Row } from "./Row";

type Props = Pick<ComponentProps<typeof Row>, "title" | "detail" | "icon" | "tone"> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const colors = useColors();
  const control = (
    <Switch
      accessible
      // Unlike a View, a Switch doesn't translate aria-* props.
      accessibilityLabel={row.title}
      accessibilityState={{ disabled }}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      thumbColor={colors.ink.onFill}
      trackColor={{ true: colors.fill.action, false: colors.fieldBorder }}
    />
  );
  return <Row {...row} accessory={control} />;
}
