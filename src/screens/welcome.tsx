import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Band } from "@/components/ui/Band";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { layout, space } from "@/theme";

const REASSURANCES: { icon: IconName; text: string }[] = [
  { icon: "sun", text: "Your own heat risk, and what to do about it" },
  { icon: "droplet", text: "A water goal that follows the heat" },
  { icon: "lock", text: "No account. Your records stay on this phone" },
];

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Band style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={layout.row}>
            <Image aria-hidden source={require("../../assets/mark.png")} style={styles.mark} />
            <Text variant="title" ink="onBand">
              Noonshade
            </Text>
          </View>
          <Text role="heading" variant="display" ink="onBand">
            Know what the heat means for you.
          </Text>
          {REASSURANCES.map(({ icon, text }) => (
            <View key={icon} style={layout.row}>
              <Icon name={icon} ink="onBandSoft" size={22} />
              <Text ink="onBand" style={layout.fill}>
                {text}
              </Text>
            </View>
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <Button
            large
            look="onBand"
            label="Get started"
            onPress={() => navigation.navigate("AboutYou")}
          />
          <Text variant="small" ink="onBandSoft" style={layout.centredText}>
            Guidance, not a diagnosis.
          </Text>
        </View>
      </SafeAreaView>
    </Band>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 20, padding: space.xl },
  mark: { width: 56, height: 56 },
  footer: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.lg },
});
