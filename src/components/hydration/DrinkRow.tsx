import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useUnits } from "@/hooks/use-settings";
import type { Drink } from "@/lib/hydration/drink";
import { formatVolume } from "@/lib/units";
import { space, themedStyles } from "@/theme";

const SWIPE_TO_DELETE = 80;

type Props = { drink: Drink; onEdit: (drink: Drink) => void; onDelete: (drink: Drink) => void };

export function DrinkRow({ drink, onEdit, onDelete }: Props): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const amount = formatVolume(drink.amountMl, useUnits());

  const deleteBySwipe = (): void => {
    // If the delete fails, the row must not stay open as though it had worked.
    swipeable.current?.close();
    onDelete(drink);
  };
  const underneath = (): ReactNode => (
    <View aria-hidden style={styles.underneath}>
      <Text variant="strong" ink="onFill">
        Delete
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      renderRightActions={underneath}
      onSwipeableOpen={deleteBySwipe}
      childrenContainerStyle={styles.row}
    >
      <Row
        testID="drink-row"
        icon="droplet"
        tone="water"
        title={amount}
        value={drink.time}
        onPress={() => onEdit(drink)}
        accessory={
          <IconButton
            icon="trash-2"
            label={`Delete ${amount} at ${drink.time}`}
            onPress={() => onDelete(drink)}
          />
        }
      />
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  underneath: {
    justifyContent: "center",
    paddingHorizontal: space.xl,
    backgroundColor: colors.fill.danger,
  },
}));
