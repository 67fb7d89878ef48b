import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/use-action";
import { useNow } from "@/hooks/use-now";
import { logCustomDrink } from "@/lib/hydration/edit-drinks";
import { clockTimeOf, type ClockTime, type DateKey } from "@/lib/time/local-time";
import { DrinkSheet } from "./DrinkSheet";

export function AddDrinkButton({ label, dateKey }: { label: string; dateKey: DateKey }): ReactNode {
  const now = useNow();
  const log = useAction(logCustomDrink, "Couldn't save that drink");
  const [opened, setOpened] = useState<{ dateKey: DateKey; time: ClockTime } | null>(null);
  return (
    <>
      <Button
        look="soft"
        icon="plus"
        label={label}
        onPress={() => setOpened({ dateKey, time: clockTimeOf(now) })}
      />
      {opened ? (
        <DrinkSheet
          title="Add a drink"
          initial={{ ...opened, amountMl: null }}
          onSave={log.mutateAsync}
          onClose={() => setOpened(null)}
        />
      ) : null}
    </>
  );
}
