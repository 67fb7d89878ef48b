import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/use-action";
import { useOpenSettings } from "@/hooks/use-open-settings";
import { chooseCity, chooseGps } from "@/lib/places/locate";
import { CitySearch } from "./CitySearch";

export function PlacePicker({ onDone }: { onDone: () => void }): ReactNode {
  const gps = useAction(chooseGps, "Couldn't use location");
  const city = useAction(chooseCity);
  const openSettings = useOpenSettings();

  const locate = (): void =>
    gps.mutate(undefined, {
      onSuccess: (outcome) => {
        if (outcome === "found") onDone();
      },
    });

  return (
    <>
      <Button
        large
        icon="navigation"
        label="Use my location"
        busy={gps.isPending}
        onPress={locate}
      />
      {gps.data === "off" ? (
        <Notice
          tone="high"
          text="Location is off or not allowed. Search for your city instead."
          action={openSettings}
        />
      ) : null}
      {gps.data === "lost" ? (
        <Notice
          tone="high"
          text="Couldn't find your position. Try again, or search for your city."
        />
      ) : null}
      <CitySearch onChoose={(place) => city.mutate(place, { onSuccess: onDone })} />
    </>
  );
}
