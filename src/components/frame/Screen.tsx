import type { ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Band } from "@/components/ui/Band";
import { space } from "@/theme";
import { useFrameStyles } from "./frame-styles";
import { Header } from "./Header";

type Props = Pick<ScrollViewProps, "refreshControl" | "children" | "testID"> & {
  title: string;
  /** Stays in view under the header. */
  pinned?: ReactNode;
};

export function Screen({ title, pinned, ...scroll }: Props): ReactNode {
  const styles = useFrameStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <View style={styles.page}>
      <Band>
        <Header title={title} />
      </Band>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...scroll}
      />
    </View>
  );
}
