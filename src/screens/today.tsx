import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { TallScreen } from "@/components/frame/TallScreen";
import { NoWeather } from "@/components/heat/NoWeather";
import { WaterCard } from "@/components/hydration/WaterCard";
import { AdviceCard } from "@/components/today/AdviceCard";
import { CautionsCard } from "@/components/today/CautionsCard";
import { HelpList } from "@/components/today/HelpList";
import { OtherReadings } from "@/components/today/OtherReadings";
import { PlaceLine } from "@/components/today/PlaceLine";
import { ScoreHero } from "@/components/today/ScoreHero";
import { UnderWay } from "@/components/today/UnderWay";
import { WarmNightCard } from "@/components/today/WarmNightCard";
import { Deferred } from "@/components/ui/Deferred";
import { useHeat } from "@/hooks/use-heat";
import { useManualRefresh } from "@/hooks/use-weather-refresh";
import { useColors } from "@/theme";

export function TodayScreen(): ReactNode {
  const colors = useColors();
  const heat = useHeat();
  const refresh = useManualRefresh();
  const [lead, ...others] = heat.readings;

  return (
    <TallScreen
      testID="today-scroll"
      title="Today"
      refreshControl={<RefreshControl {...refresh} tintColor={colors.ink.onBand} />}
      onBand={
        <>
          <PlaceLine />
          {lead ? <ScoreHero lead={lead} {...refresh} /> : null}
        </>
      }
    >
      <UnderWay />
      {lead ? <AdviceCard lead={lead} heat={heat} /> : <NoWeather hasPlace={heat.place !== null} />}
      <WaterCard />
      <Deferred>
        <OtherReadings readings={others} />
        <CautionsCard readings={heat.readings} />
        <WarmNightCard hours={heat.hours} />
        <HelpList lead={lead} />
      </Deferred>
    </TallScreen>
  );
}
