import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { layout, radius, size, space, themedStyles } from "@/theme";

/** The title, the way back, and Emergency. It is drawn on the band. */
export function Header({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === "tab";
  const isEmergency = useRoute().name === "Emergency";

  return (
    <View
      style={[styles.header, isTab && styles.withoutBack, { marginTop: useSafeAreaInsets().top }]}
    >
      {isTab ? null : (
        <IconButton icon="arrow-left" ink="onBand" label="Back" onPress={navigation.goBack} />
      )}
      <Text role="heading" variant="title" ink="onBand" style={layout.fill}>
        {title}
      </Text>
      {isEmergency ? null : (
        <Tappable
          aria-label="Emergency"
          onPress={() => navigation.navigate("Emergency")}
          style={styles.emergency}
        >
          <Icon name="phone-call" ink="onFill" size={18} />
          <Text variant="smallStrong" ink="onFill" maxFontSizeMultiplier={1.3}>
            SOS
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.largeTarget,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    paddingVertical: 6,
  },
  withoutBack: { paddingLeft: space.lg },
  emergency: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.fill.danger,
  },
}));
