import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { FormSheet } from "@/components/forms/FormSheet";
import { MeasureField } from "@/components/forms/MeasureField";
import { TimeRow } from "@/components/forms/TimeRow";
import { Choice } from "@/components/ui/Choice";
import { Field } from "@/components/ui/Field";
import { List } from "@/components/ui/List";
import { useNow, useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { measureText } from "@/lib/forms/measure-field";
import { DRINK_AMOUNT } from "@/lib/hydration/drink";
import { drinkForm, type DrinkDetails } from "@/lib/hydration/drink-form";
import { formatDate } from "@/lib/time/time-wording";
import { weekEnding } from "@/lib/time/week";

type Props = {
  title: string;
  initial: Omit<DrinkDetails, "amountMl"> & { amountMl: number | null };
  onSave: (details: DrinkDetails) => Promise<void>;
  onClose: () => void;
};

export function DrinkSheet({ initial, ...sheet }: Props): ReactNode {
  const units = useUnits();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      amountMl: measureText(DRINK_AMOUNT, initial.amountMl, units),
      dateKey: initial.dateKey,
      time: initial.time,
    },
    resolver: zodResolver(drinkForm(units, useNow(), initial)),
  });
  const { control } = form;
  const { field: day } = useController({ control, name: "dateKey", rules: { deps: "time" } });
  const { field: time, fieldState } = useController({ control, name: "time" });
  const days = Object.fromEntries(
    weekEnding(today)
      .reverse()
      .map((dateKey) => [dateKey, dateKey === today ? "Today" : formatDate(dateKey, "weekday")]),
  );

  return (
    <FormSheet form={form} focusOn={initial.amountMl === null ? "amountMl" : undefined} {...sheet}>
      <MeasureField control={control} name="amountMl" label="Amount" measure={DRINK_AMOUNT} />
      <Field error={fieldState.error?.message}>
        <List>
          <TimeRow label="Time" value={time.value} onChange={time.onChange} />
        </List>
      </Field>
      <Choice label="Day" options={days} value={day.value} onChange={day.onChange} />
    </FormSheet>
  );
}
