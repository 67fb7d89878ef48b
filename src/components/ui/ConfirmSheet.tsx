import type { ReactNode } from "react";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Closes on either answer. */
export function ConfirmSheet({ title, text, confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  const actions = (
    <>
      <Button look="destructive" label={confirmLabel} onPress={confirm} />
      <Button look="soft" label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      <Text>{text}</Text>
    </Sheet>
  );
}
