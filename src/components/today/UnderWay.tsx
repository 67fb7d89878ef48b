import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useCheckIns } from "@/hooks/use-diary";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { recheckAt } from "@/lib/check-in/recheck";
import { clockTimeOf } from "@/lib/time/local-time";
import { recentStop, runningShift } from "@/lib/work/shift";
import { STOP_WORK_ADVICE } from "@/lib/work/work-wording";
import { ShiftRow } from "@/components/work/ShiftRow";

/** What can't wait below the fold: a shift, an order to stop, a recheck. Usually nothing. */
export function UnderWay(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const work = useSettings("work");
  const shift = runningShift(work, now);
  const recheck = recheckAt(useCheckIns(), now);

  return (
    <List>
      {recentStop(work, now) ? (
        <Row
          icon="alert-octagon"
          tone="extreme"
          ink="extreme"
          title="Stop work now"
          detail={STOP_WORK_ADVICE}
          onPress={() => navigation.navigate("Work")}
        />
      ) : null}
      {recheck ? (
        <Row
          icon="heart"
          tone="high"
          title={
            recheck <= now ? "How do you feel now?" : `Check in again at ${clockTimeOf(recheck)}`
          }
          onPress={() => navigation.navigate("CheckIn")}
        />
      ) : null}
      {shift ? <ShiftRow shift={shift} /> : null}
    </List>
  );
}
