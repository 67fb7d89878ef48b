import type { ReactNode } from "react";
import { useProfileForm } from "@/hooks/use-profile-form";
import { EmergencyScreen } from "@/screens/emergency";
import { OnboardingAlertsScreen } from "@/screens/onboarding-alerts";
import { OnboardingPlaceScreen } from "@/screens/onboarding-place";
import { OnboardingProfileScreen } from "@/screens/onboarding-profile";
import { WelcomeScreen } from "@/screens/welcome";
import { guarded, NO_HEADER, Stack } from "./stack";

export function OnboardingStack(): ReactNode {
  // Held above its screen, so that going back to Welcome keeps the answers.
  const form = useProfileForm();
  return (
    <Stack.Navigator screenLayout={guarded} screenOptions={NO_HEADER}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="AboutYou">{() => <OnboardingProfileScreen form={form} />}</Stack.Screen>
      <Stack.Screen name="YourPlace" component={OnboardingPlaceScreen} />
      <Stack.Screen name="YourAlerts" component={OnboardingAlertsScreen} />
      <Stack.Screen name="Emergency" component={EmergencyScreen} />
    </Stack.Navigator>
  );
}
