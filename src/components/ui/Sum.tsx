import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, space, themedStyles } from "@/theme";
import { Text } from "./Text";

type Props = {
  terms: { name: string; amount: number }[];
  total: { name: string; text: string };
  format: (amount: number) => string;
};

/** Terms with their signs, over a ruled total. */
export function Sum({ terms, total, format }: Props): ReactNode {
  return (
    <>
      {terms.map(({ name, amount }) => (
        <View key={name} accessible style={layout.row}>
          <Text style={layout.fill}>{name}</Text>
          <Text variant="strong">{(amount < 0 ? "−" : "+") + format(Math.abs(amount))}</Text>
        </View>
      ))}
      <View accessible style={[layout.spread, useStyles().total]}>
        <Text variant="heading">{total.name}</Text>
        <Text variant="heading">{total.text}</Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  total: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
}));
