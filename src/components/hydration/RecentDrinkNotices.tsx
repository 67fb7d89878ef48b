import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/use-action";
import { useRecentDrinks } from "@/hooks/use-diary";
import { useNow, useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { servingName } from "@/lib/hydration/drink";
import { removeDrink } from "@/lib/hydration/edit-drinks";
import { isDrinkingTooFast, MAX_ML_AN_HOUR } from "@/lib/hydration/progress";
import { isWithin, MINUTE } from "@/lib/time/durations";
import { formatDate } from "@/lib/time/time-wording";
import { formatVolume } from "@/lib/units";

const UNDO_FOR = 2 * MINUTE;

/** The way to undo the last drink, and the caution for too much in an hour. */
export function RecentDrinkNotices(): ReactNode {
  const now = useNow();
  const today = useToday();
  const units = useUnits();
  const drinks = useRecentDrinks();
  const undo = useAction(removeDrink, "Couldn't undo that");
  const [last] = drinks;
  const otherDay = last && last.dateKey !== today ? ` to ${formatDate(last.dateKey)}` : "";

  return (
    <>
      {last && isWithin(UNDO_FOR, last.loggedAt, now) ? (
        <Notice
          icon="check"
          tone="neutral"
          text={`Added ${servingName(last, units)}${otherDay}`}
          action={{ label: "Undo", onPress: () => undo.mutate(last) }}
        />
      ) : null}
      {isDrinkingTooFast(drinks, now) ? (
        <Notice
          icon="alert-triangle"
          tone="high"
          text={`Slow down. More than ${formatVolume(MAX_ML_AN_HOUR, units)} in an hour can lower your blood salt dangerously.`}
        />
      ) : null}
    </>
  );
}
