import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { PlacePicker } from "@/components/places/PlacePicker";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-settings";
import { chooseCity } from "@/lib/places/locate";
import { placeLine } from "@/lib/places/location-setting";

export function LocationScreen(): ReactNode {
  const { goBack } = useNavigation();
  const location = useSettings("location");
  const choose = useAction(chooseCity);
  const { mode, city } = location;

  return (
    <FormScreen title="Location">
      <List>
        <Row
          icon={mode === "gps" ? "navigation" : "map-pin"}
          title={mode === "gps" ? "Following GPS" : "Saved city"}
          detail={placeLine(location)}
        />
        {mode === "gps" && city ? (
          <Row
            icon="map-pin"
            title={`Use ${city.placeName}`}
            detail="Your saved city"
            onPress={() => choose.mutate(city, { onSuccess: () => goBack() })}
          />
        ) : null}
      </List>
      <PlacePicker onDone={() => goBack()} />
    </FormScreen>
  );
}
