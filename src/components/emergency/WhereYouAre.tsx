import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card, CardTitle } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSetting } from "@/hooks/use-settings";
import { useWhereabouts } from "@/hooks/use-whereabouts";

export function WhereYouAre(): ReactNode {
  const { whereabouts, isSearching, search } = useWhereabouts();
  const isOff = useSetting("location", (location) => location.gps === "off");
  return (
    <Card testID="where-you-are">
      <CardTitle
        icon="map-pin"
        title="Where you are"
        detail={whereabouts ? "Read this out on the call" : undefined}
      />
      {whereabouts ? (
        <View>
          <Text variant="strong">{whereabouts.place}</Text>
          <Text selectable variant="title">
            {whereabouts.coordinates}
          </Text>
          <Text variant="small" ink="neutral">
            {whereabouts.quality}
          </Text>
        </View>
      ) : (
        <>
          <Text>{`${isOff && !isSearching ? "Location is off." : "No position yet."} Give the street, a landmark or the nearest sign.`}</Text>
          <Button look="soft" label="Find my position" busy={isSearching} onPress={search} />
        </>
      )}
    </Card>
  );
}
