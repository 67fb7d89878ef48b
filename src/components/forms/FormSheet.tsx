import { useState, type ReactNode } from "react";
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Sheet } from "@/components/ui/Sheet";
import { layout } from "@/theme";

type Props<Fields extends FieldValues, Answers> = {
  title: string;
  form: UseFormReturn<Fields, unknown, Answers>;
  /** Focused once the sheet is up. On Android, autoFocus comes too early to raise the keyboard. */
  focusOn?: FieldPath<Fields>;
  onSave: (answers: Answers) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that closes once saved. It keeps what was typed after a failure, and asks before discarding. */
export function FormSheet<Fields extends FieldValues, Answers>({
  title,
  form,
  focusOn,
  onSave,
  onClose,
  children,
}: Props<Fields, Answers>): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isLeaving, setIsLeaving] = useState(false);

  const save = form.handleSubmit((answers) =>
    onSave(answers).then(onClose, () =>
      form.setError("root", { message: "Not saved. Try again." }),
    ),
  );

  const saveActions = (
    <>
      {errors.root?.message ? <ErrorText text={errors.root.message} /> : null}
      <Button large label="Save" disabled={isSubmitting} onPress={save} />
    </>
  );
  const leaveActions = (
    <>
      <ErrorText text="Discard your changes?" />
      <View style={layout.wrap}>
        <Button grow look="soft" label="Keep editing" onPress={() => setIsLeaving(false)} />
        <Button grow look="destructive" label="Discard" onPress={onClose} />
      </View>
    </>
  );

  return (
    <Sheet
      title={title}
      focusFirstField={() => focusOn && form.setFocus(focusOn)}
      onClose={isDirty ? () => setIsLeaving(true) : onClose}
      actions={isLeaving ? leaveActions : saveActions}
    >
      {children}
    </Sheet>
  );
}
