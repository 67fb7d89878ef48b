import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CheckInRow } from "@/components/check-in/CheckInRow";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { WorkRow } from "@/components/work/WorkRow";
import { useSetting } from "@/hooks/use-settings";
import { BAND_START } from "@/lib/heat/risk-label";
import type { CurrentReading } from "@/lib/weather/current-readings";

/** Offers each tool only when the heat and the person call for it. */
export function HelpList({ lead }: { lead: CurrentReading | undefined }): ReactNode {
  const navigation = useNavigation();
  const isActive = useSetting("profile", (profile) => profile.activity !== "low");
  const score = lead?.isFresh ? lead.score : 0;
  return (
    <List>
      {isActive && score >= BAND_START.Moderate ? <WorkRow /> : null}
      {score >= BAND_START.High ? <CheckInRow /> : null}
      <Row
        icon="life-buoy"
        tone="extreme"
        title="Emergency help"
        detail="Call, warning signs and first aid"
        onPress={() => navigation.navigate("Emergency")}
      />
    </List>
  );
}
