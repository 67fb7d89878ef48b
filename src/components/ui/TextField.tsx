import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { radius, space, themedStyles, useColors } from "@/theme";
import { Field } from "./Field";

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  maxLength: number;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isFull = input.value.length >= input.maxLength;
  return (
    <Field
      label={label}
      hint={isFull || !hint ? `Up to ${input.maxLength} characters` : hint}
      error={error}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.ink.neutral}
        style={[styles.input, error ? styles.invalid : null]}
        {...input}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    color: colors.ink.main,
    fontSize: 18,
  },
  invalid: { borderWidth: 2, borderColor: colors.ink.extreme },
}));
