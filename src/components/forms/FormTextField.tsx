import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

type Props<Fields extends FieldValues, Answers> = Omit<TextFieldProps, "value"> & {
  control: Control<Fields, unknown, Answers>;
  name: FieldPathByValue<Fields, string>;
};

export function FormTextField<Fields extends FieldValues, Answers>({
  control,
  name,
  ...rest
}: Props<Fields, Answers>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
