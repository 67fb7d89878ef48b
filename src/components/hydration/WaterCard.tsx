import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Presets } from "./Presets";
import { RecentDrinkNotices } from "./RecentDrinkNotices";
import { WaterProgress } from "./WaterProgress";

/** Notices come last, so that the buttons never move under a tapping thumb. */
export function WaterCard({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Card>
      <WaterProgress />
      <Presets />
      {children}
      <RecentDrinkNotices />
    </Card>
  );
}
