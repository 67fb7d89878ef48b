import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles } from "@/theme";
import { Field } from "./Field";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props<Key extends string> = {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  /** Each option's name, in order. */
  options: Record<Key, string>;
  value: Key | null;
  onChange: (value: Key) => void;
};

export function Choice<Key extends string>({
  label,
  hideLabel,
  hint,
  options,
  value,
  onChange,
}: Props<Key>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={hideLabel ? undefined : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {(Object.keys(options) as Key[]).map((key) => (
          <Tappable
            key={key}
            role="radio"
            aria-checked={key === value}
            onPress={() => onChange(key)}
            style={[styles.option, key === value && styles.selected]}
          >
            <Text
              variant="strong"
              ink={key === value ? "main" : "neutral"}
              style={layout.centredText}
            >
              {options[key]}
            </Text>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
  option: {
    flexGrow: 1,
    minWidth: "24%",
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.selectedPill },
}));
