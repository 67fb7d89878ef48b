import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { space, themedStyles } from "@/theme";
import { Text } from "./Text";

const SWIPE_DISTANCE = 80;

/** Screen readers can't swipe, so whatever it wraps needs a delete button too. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  const onOpen = (): void => {
    // If the delete fails, the row must not stay open as though it had worked.
    swipeable.current?.close();
    onDelete();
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
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={underneath}
      onSwipeableOpen={onOpen}
      childrenContainerStyle={styles.row}
    >
      {children}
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
