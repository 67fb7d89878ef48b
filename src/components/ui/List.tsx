import { Children, isValidElement, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, themedStyles } from "@/theme";
import { Card } from "./Card";
import { Row } from "./Row";
import { Text } from "./Text";

type Props = {
  title?: string;
  /** Rows beyond this many wait behind "Show all". */
  showFirst?: number;
  children: ReactNode;
  testID?: string;
};

/** A card of rows. It draws the dividers, so that rows needn't know their place. */
export function List({ title, showFirst, children, testID }: Props): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const all = Children.toArray(children).filter(isValidElement);
  const rows = showsAll ? all : all.slice(0, showFirst);
  if (rows.length < all.length) {
    rows.push(
      <Row
        key="more"
        title={`Show all ${all.length}`}
        ink="action"
        onPress={() => setShowsAll(true)}
      />,
    );
  }
  if (rows.length === 0) return null;

  return (
    <View testID={testID}>
      {title ? (
        <Text role="heading" variant="overline" ink="neutral" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 ? styles.divided : null}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { margin: space.sm, marginLeft: space.xs },
  card: { gap: 0, padding: 0, overflow: "hidden" },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
