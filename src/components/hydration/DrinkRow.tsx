import { memo, type ReactNode } from "react";
import { Deferred } from "@/components/ui/Deferred";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { useUnits } from "@/hooks/use-settings";
import type { Drink } from "@/lib/hydration/drink";
import { formatVolume } from "@/lib/units";

type Props = Drink & { onEdit: (drink: Drink) => void; onDelete: (drink: Drink) => void };

/** The drink comes as separate props, so that a row that was only read again isn't drawn again. */
export const DrinkRow = memo(function DrinkRow({ onEdit, onDelete, ...drink }: Props): ReactNode {
  const amount = formatVolume(drink.amountMl, useUnits());
  const remove = (): void => onDelete(drink);
  const row = (
    <Row
      testID="drink-row"
      title={amount}
      value={drink.time}
      onPress={() => onEdit(drink)}
      accessory={
        <IconButton icon="trash-2" label={`Delete ${amount} at ${drink.time}`} onPress={remove} />
      }
    />
  );
  // Setting up the gestures takes longer than drawing the whole tab, so it comes second.
  return (
    <Deferred meanwhile={row}>
      <SwipeToDelete onDelete={remove}>{row}</SwipeToDelete>
    </Deferred>
  );
});
