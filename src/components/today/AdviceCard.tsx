import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EnterReadingButton } from "@/components/heat/EnterReadingButton";
import { OfflineBanner } from "@/components/heat/OfflineBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Heat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { labelAdvice } from "@/lib/heat/advice";
import { outdoorInsight } from "@/lib/heat/insight";
import type { CurrentReading } from "@/lib/weather/current-readings";
import { layout } from "@/theme";

type Props = { lead: CurrentReading; heat: Heat };

export function AdviceCard({ lead, heat }: Props): ReactNode {
  const navigation = useNavigation();
  const insight = outdoorInsight(heat.hours, heat.readings, useNow());
  const advice = lead.isFresh
    ? labelAdvice(lead.score, lead.origin)
    : "This reading is over an hour old. The heat may have changed.";

  return (
    <Card>
      <OfflineBanner readings={heat.readings} />
      <View style={layout.tightStack}>
        <Text variant="strong">{advice}</Text>
        <Text testID="today-insight" ink="neutral">
          {insight ?? "No forecast, so no safe hours to show."}
        </Text>
      </View>
      <View style={layout.wrap}>
        <EnterReadingButton look={lead.isFresh ? "soft" : "primary"} />
        <Button
          grow
          look="soft"
          label={`Why ${lead.score}?`}
          onPress={() => navigation.navigate("Score")}
        />
      </View>
    </Card>
  );
}
