import type { ReactNode } from "react";
import { Text } from "@/components/ui/Text";
import { useSetting } from "@/hooks/use-settings";
import { placeLine } from "@/lib/places/location-setting";

export function PlaceLine(): ReactNode {
  return (
    <Text testID="today-place" variant="overline" ink="onBandSoft">
      {useSetting("location", placeLine)}
    </Text>
  );
}
