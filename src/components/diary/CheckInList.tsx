import type { ReactNode } from "react";
import { List } from "@/components/ui/List";
import { RemoveButton } from "@/components/ui/RemoveButton";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { useCheckIns } from "@/hooks/use-diary";
import { useUnits } from "@/hooks/use-settings";
import { triage } from "@/lib/check-in/check-in";
import { feelingWords } from "@/lib/check-in/check-in-wording";
import { removeCheckIn } from "@/lib/check-in/edit-check-ins";
import { formatScore } from "@/lib/heat/risk-label";
import type { DateKey } from "@/lib/time/local-time";

export function CheckInList({ dateKey }: { dateKey: DateKey }): ReactNode {
  const units = useUnits();
  const checkIns = useCheckIns().filter((checkIn) => checkIn.dateKey === dateKey);
  const remove = useAction(removeCheckIn, "Couldn't remove that check-in");
  return (
    <List title="Check-ins" testID="check-in-list">
      {checkIns.map((checkIn) => (
        <Row
          key={checkIn.id}
          title={feelingWords(checkIn, units).join(" · ")}
          ink={triage(checkIn) === "call" ? "extreme" : "main"}
          detail={`${checkIn.time} · Risk ${checkIn.riskScore === null ? "unknown" : formatScore(checkIn.riskScore)}`}
          accessory={
            <RemoveButton
              what={`the ${checkIn.time} check-in`}
              consequence="It will no longer be in your diary or reports."
              onRemove={() => remove.mutate(checkIn)}
            />
          }
        />
      ))}
    </List>
  );
}
