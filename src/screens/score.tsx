import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { BreakdownCard } from "@/components/heat/BreakdownCard";
import { Text } from "@/components/ui/Text";
import { useHeat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { HOW_THE_SCORE_WORKS } from "@/lib/heat/heat-wording";
import { readingCaption } from "@/lib/weather/reading-wording";

export function ScoreScreen(): ReactNode {
  const now = useNow();
  return (
    <Screen title="Your score">
      {useHeat().readings.map((reading) => (
        <BreakdownCard
          key={reading.origin}
          conditions={reading}
          detail={readingCaption(reading, now)}
        />
      ))}
      <Text variant="small" ink="neutral">
        {HOW_THE_SCORE_WORKS}
      </Text>
      <Text variant="small" ink="neutral">
        Dry air lowers the score, because sweat cools you better. The heat index is for shade; full
        sun feels hotter.
      </Text>
    </Screen>
  );
}
