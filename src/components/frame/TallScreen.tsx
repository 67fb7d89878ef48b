import type { ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { Band } from "@/components/ui/Band";
import { size, space, themedStyles } from "@/theme";
import { Header } from "./Header";

type Props = Pick<ScrollViewProps, "refreshControl" | "children" | "testID"> & {
  title: string;
  onBand: ReactNode;
};

/** A screen whose band is tall enough to hold content. The first card overlaps it. */
export function TallScreen({ title, onBand, children, ...scroll }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Band style={styles.band} />
      <Header title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
        {...scroll}
      >
        <View style={styles.onBand}>{onBand}</View>
        <View style={styles.content}>
          <View style={styles.page} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The band's last colour carries on below it, for large text and for pulling down.
  screen: { flex: 1, backgroundColor: colors.band[2] },
  band: { position: "absolute", width: "100%", height: 460 },
  scroll: { flexGrow: 1 },
  onBand: { paddingHorizontal: space.lg, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: 0 },
  page: {
    position: "absolute",
    top: size.bandOverlap,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.page,
    // Paints past the end, where iOS bounces, without making the page longer.
    boxShadow: `0 300px ${colors.page}`,
  },
}));
