import { useRef, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, radius, space, themedStyles } from "@/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title: string;
  /** Called once the sheet is up, unless the user has already chosen a field. */
  focusFirstField?: () => void;
  onClose: () => void;
  /** Pinned below the content, and above the keyboard. */
  actions: ReactNode;
  children: ReactNode;
};

/** Open for as long as it is rendered. */
export function Sheet({ title, focusFirstField, onClose, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFocus = useRef(false);
  const onShow = (): void => {
    if (!hasFocus.current) focusFirstField?.();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[layout.fill, { minHeight: insets.top + space.sm }]}
        />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View
              onFocus={() => {
                hasFocus.current = true;
              }}
              style={styles.content}
            >
              {children}
            </View>
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  actions: { gap: space.sm, padding: space.lg },
}));
