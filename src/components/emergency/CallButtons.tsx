import type { ReactNode } from "react";
import { View } from "react-native";
import { ErrorText } from "@/components/ui/ErrorText";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useCall } from "@/hooks/use-call";
import { useNow } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";
import { useWhereabouts } from "@/hooks/use-whereabouts";
import { numbersToCall, type NumberToCall } from "@/lib/emergency/numbers-to-call";
import { layout, radius, size, space, themedStyles } from "@/theme";

// These stay in view, so they must leave room for the first aid at any text size.
const MAX_GROWTH = 1.3;

export function CallButtons(): ReactNode {
  const call = useCall();
  const { ownNumber } = useSettings("emergency");
  const clues = {
    ownNumber,
    location: useSettings("location"),
    region: useRuntime().phone.region(),
  };
  const { main, beneath } = numbersToCall(clues, useNow());
  // A fresh position corrects the country, if the phone has crossed a border.
  useWhereabouts();

  return (
    <>
      <CallRow isMain numbers={main} onCall={call.mutate} />
      {beneath.length > 0 ? <CallRow numbers={beneath} onCall={call.mutate} /> : null}
      {call.isError ? (
        <ErrorText
          maxFontSizeMultiplier={MAX_GROWTH}
          text={`The dialler didn't open. Dial ${call.variables} on any phone.`}
        />
      ) : null}
    </>
  );
}

type RowProps = { numbers: NumberToCall[]; isMain?: boolean; onCall: (number: string) => void };

function CallRow({ numbers, isMain, onCall }: RowProps): ReactNode {
  const styles = useStyles();
  const text = {
    ink: isMain ? "onFill" : "extreme",
    maxFontSizeMultiplier: MAX_GROWTH,
    style: layout.centredText,
  } as const;
  return (
    <View style={styles.row}>
      {numbers.map(({ number, caption }) => (
        <Tappable
          key={caption}
          aria-label={`Call emergency number ${number}, ${caption}`}
          onPress={() => onCall(number)}
          style={[styles.button, isMain && styles.main]}
        >
          {isMain && numbers.length === 1 ? (
            <Icon name="phone-call" ink="onFill" size={28} />
          ) : null}
          <View style={styles.words}>
            <Text variant={isMain ? "title" : "heading"} {...text}>{`Call ${number}`}</Text>
            <Text variant="smallStrong" {...text}>
              {numbers.length === 1 ? `Emergency number · ${caption}` : caption}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: space.sm },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    minHeight: size.largeTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.wash.extreme,
  },
  main: { minHeight: 76, backgroundColor: colors.fill.danger },
  words: { flexShrink: 1 },
}));
