import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { layout, radius, space, themedStyles, type Tone } from "@/theme";
import { IconSquare, type IconName } from "./Icon";
import { Text } from "./Text";

const BORDER_WIDTH = 1;

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...rest} />;
}

type TitleProps = { icon: IconName; title: string; detail?: string; tone?: Tone };

export function CardTitle({ icon, title, detail, tone }: TitleProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconSquare name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" ink="neutral">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The room inside a card on a screen, known without waiting for a layout pass. */
export function useCardInnerWidth(): number {
  return useWindowDimensions().width - 4 * space.lg - 2 * BORDER_WIDTH;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
