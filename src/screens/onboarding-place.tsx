import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { StepIntro } from "@/components/onboarding/StepIntro";
import { PlacePicker } from "@/components/places/PlacePicker";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useSetting } from "@/hooks/use-settings";
import { activePlace } from "@/lib/places/location-setting";

export function OnboardingPlaceScreen(): ReactNode {
  const navigation = useNavigation();
  const place = useSetting("location", activePlace);
  const next = (): void => navigation.navigate("YourAlerts");
  return (
    <FormScreen
      title="Your place"
      action={<Button look="soft" label={place ? "Continue" : "Skip for now"} onPress={next} />}
    >
      <StepIntro step={2} text="It is used for the weather, and for the right ambulance number." />
      {place ? <Notice icon="map-pin" text={`Chosen: ${place.placeName}`} /> : null}
      <PlacePicker onDone={next} />
    </FormScreen>
  );
}
