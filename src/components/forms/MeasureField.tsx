import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextField } from "@/components/ui/TextField";
import { useUnits } from "@/hooks/use-settings";
import { formatRange, type Measure, type MeasureText } from "@/lib/forms/measure-field";

const MAX_LENGTH = 12;

type Props<Fields extends FieldValues, Answers> = {
  control: Control<Fields, unknown, Answers>;
  name: FieldPathByValue<Fields, MeasureText>;
  label: string;
  measure: Measure;
  /** Follows the range in the hint. */
  note?: string;
};

/** A number in the user's units. */
export function MeasureField<Fields extends FieldValues, Answers>({
  control,
  name,
  label,
  measure,
  note,
}: Props<Fields, Answers>): ReactNode {
  const units = useUnits();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { symbol } = measure.quantity[units];
  const range = formatRange(measure, units);
  return (
    <TextField
      ref={ref}
      label={symbol ? `${label} (${symbol})` : label}
      hint={note ? `${range}. ${note}` : range}
      error={fieldState.error?.message}
      value={value.text}
      onChangeText={(text) => onChange({ text })}
      inputMode="decimal"
      maxLength={MAX_LENGTH}
    />
  );
}
