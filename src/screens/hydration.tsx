import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { AddDrinkButton } from "@/components/hydration/AddDrinkButton";
import { DrinkList } from "@/components/hydration/DrinkList";
import { WaterCard } from "@/components/hydration/WaterCard";
import { WeekAndGoal } from "@/components/hydration/WeekAndGoal";
import { Deferred } from "@/components/ui/Deferred";
import { useToday } from "@/hooks/use-now";

export function HydrationScreen(): ReactNode {
  const today = useToday();
  return (
    <Screen title="Hydration">
      <WaterCard>
        <AddDrinkButton label="Custom amount" dateKey={today} />
      </WaterCard>
      <DrinkList title="Today's drinks" dateKey={today} />
      <Deferred>
        <WeekAndGoal />
      </Deferred>
    </Screen>
  );
}
