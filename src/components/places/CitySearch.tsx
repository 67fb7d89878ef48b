import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { useRuntime } from "@/hooks/use-runtime";
import { regionAndCountry, type Place } from "@/lib/places/place";

const MAX_QUERY_LENGTH = 60;

export function CitySearch({ onChoose }: { onChoose: (city: Place) => void }): ReactNode {
  const { weather } = useRuntime();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const cities = useMemo(() => (query ? weather.searchCity(query) : []), [query, weather]);

  return (
    <>
      <TextField
        label="Search for a city"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <List testID="city-results">
        {cities.map((city, index) => (
          <Row
            key={index}
            title={city.placeName}
            detail={regionAndCountry(city)}
            onPress={() => onChoose(city)}
          />
        ))}
        {query && cities.length === 0 ? (
          <Row
            icon="search"
            title="No city found"
            detail="Try the nearest large town, in Latin letters."
          />
        ) : null}
      </List>
    </>
  );
}
