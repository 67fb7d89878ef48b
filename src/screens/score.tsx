import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { BreakdownCard } from "@/components/heat/BreakdownCard";
import { HowTheScoreWorks } from "@/components/heat/HowTheScoreWorks";
import { Text } from "@/components/ui/Text";
import { useHeat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { readingCaption } from "@/lib/weather/reading-wording";

export function ScoreScreen(): ReactNode {
  const now = useNow();
  const [lead] = useHeat().readings;
  return (
    <Screen title="Your score">
      {lead ? <BreakdownCard conditions={lead} detail={readingCaption(lead, now)} /> : null}
      <HowTheScoreWorks />
      <Text variant="small" ink="neutral">
        Dry air lowers the score, because sweat cools you better. The heat index is for shade; full
        sun feels hotter.
      </Text>
    </Screen>
  );
}
