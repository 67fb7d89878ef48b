import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CallButtons } from "@/components/emergency/CallButtons";
import { FirstAid } from "@/components/emergency/FirstAid";
import { Band } from "@/components/ui/Band";
import { Button } from "@/components/ui/Button";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { space } from "@/theme";
import { useFrameStyles } from "./frame-styles";

type Props = { title: string; text: string; children: ReactNode };

/** A failure, with the call button and first aid. It needs neither the diary nor a navigator. */
export function Trouble({ title, text, children }: Props): ReactNode {
  const styles = useFrameStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Band style={[styles.content, { paddingTop: insets.top + space.lg }]}>
        <Text variant="title" ink="onBand">
          Noonshade
        </Text>
      </Band>
      <View style={styles.pinned}>
        <CallButtons />
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        <StateMessage icon="alert-triangle" tone="high" title={title} text={text}>
          {children}
        </StateMessage>
        <FirstAid />
      </ScrollView>
    </View>
  );
}

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Trouble
      title="Something went wrong"
      text="This screen couldn't be shown. Nothing has been deleted."
    >
      <Button grow label="Try again" onPress={resetErrorBoundary} />
    </Trouble>
  );
}
