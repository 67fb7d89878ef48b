import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { useTicker } from "@/hooks/use-now";
import { SECOND } from "@/lib/time/durations";
import { needsNewReading, periodAt, type Shift } from "@/lib/work/shift";
import { formatCountdown, periodName } from "@/lib/work/work-wording";

export function ShiftRow({ shift }: { shift: Shift }): ReactNode {
  const navigation = useNavigation();
  const now = useTicker(SECOND);
  const period = periodAt(shift, now);
  return (
    <Row
      icon={period?.activity === "rest" ? "umbrella" : "tool"}
      title={periodName(period)}
      value={period ? formatCountdown(period.until - now) : undefined}
      detail={needsNewReading(shift, now) ? "Take a new reading" : undefined}
      onPress={() => navigation.navigate("Work")}
    />
  );
}
