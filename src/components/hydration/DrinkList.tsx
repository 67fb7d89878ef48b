import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { useDrinks } from "@/hooks/use-diary";
import { useUnits } from "@/hooks/use-settings";
import type { Drink } from "@/lib/hydration/drink";
import { editDrink, removeDrink, saveDrink } from "@/lib/hydration/edit-drinks";
import type { DateKey } from "@/lib/time/local-time";
import { formatVolume } from "@/lib/units";
import { DrinkRow } from "./DrinkRow";
import { DrinkSheet } from "./DrinkSheet";

const SHOWN_AT_FIRST = 6;

export function DrinkList({ title, dateKey }: { title: string; dateKey: DateKey }): ReactNode {
  const units = useUnits();
  const drinks = useDrinks(dateKey);
  const [editing, setEditing] = useState<Drink | null>(null);
  const [deleted, setDeleted] = useState<Drink | null>(null);

  const edit = useAction(editDrink, "Couldn't save that drink");
  const remove = useAction((app, drink: Drink) => {
    removeDrink(app, drink);
    setDeleted(drink);
  }, "Couldn't delete that drink");
  const restore = useAction((app, drink: Drink) => {
    saveDrink(app, drink);
    setDeleted(null);
  }, "Couldn't undo that");

  // The drink deleted last keeps its place, as the way to undo.
  const rows =
    deleted?.dateKey === dateKey
      ? [...drinks.filter(({ id }) => id !== deleted.id), deleted].sort((a, b) => b.at - a.at)
      : drinks;

  return (
    <>
      <List title={title} showFirst={SHOWN_AT_FIRST}>
        {rows.length === 0 ? (
          <Row
            icon="droplet"
            tone="water"
            title="No drinks logged"
            detail="Those you add will be listed here."
          />
        ) : null}
        {rows.map((drink) =>
          drink === deleted ? (
            <Row
              key={drink.id}
              ink="neutral"
              title={`Deleted ${formatVolume(drink.amountMl, units)}`}
              accessory={
                <Button
                  look="soft"
                  label="Undo"
                  aria-label="Undo delete"
                  onPress={() => restore.mutate(drink)}
                />
              }
            />
          ) : (
            <DrinkRow key={drink.id} {...drink} onEdit={setEditing} onDelete={remove.mutate} />
          ),
        )}
      </List>
      {editing ? (
        <DrinkSheet
          title="Edit drink"
          initial={editing}
          onSave={(details) => edit.mutateAsync({ drink: editing, details })}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </>
  );
}
