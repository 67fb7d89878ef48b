import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useSetting } from "@/hooks/use-settings";
import { isOnboarded } from "@/lib/profile/profile";
import { useColors } from "@/theme";
import { MainStack } from "./MainStack";
import { OnboardingStack } from "./OnboardingStack";

export function Navigation(): ReactNode {
  const { page, card, border, ink } = useColors();
  const hasProfile = useSetting("profile", isOnboarded);
  const theme: Theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: page,
      card,
      border,
      text: ink.main,
      primary: ink.action,
    },
  };
  return (
    <NavigationContainer key={String(hasProfile)} theme={theme}>
      {hasProfile ? <MainStack /> : <OnboardingStack />}
    </NavigationContainer>
  );
}
