import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Band } from "@/components/ui/Band";
import { space } from "@/theme";
import { useFrameStyles } from "./frame-styles";
import { Header } from "./Header";

// Enough for the pinned action, and a field's message or its first search results.
const ROOM_UNDER_FIELD = 200;

type Props = { title: string; action?: ReactNode; children: ReactNode };

/** A screen with text fields. The focused field and the pinned action stay above the keyboard. */
export function FormScreen({ title, action, children }: Props): ReactNode {
  const styles = useFrameStyles();
  const { bottom } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: bottom + space.md };
  return (
    <View style={styles.page}>
      <Band>
        <Header title={title} />
      </Band>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, clearOfHomeBar]}
      >
        {children}
      </KeyboardAwareScrollView>
      {action ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.pinned, clearOfHomeBar]}>
          {action}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
