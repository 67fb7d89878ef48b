import { useState, type ReactNode } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { IconButton } from "./IconButton";

type Props = { what: string; consequence: string; onRemove: () => void };

/** A bin that asks first. */
export function RemoveButton({ what, consequence, onRemove }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-2" label={`Remove ${what}`} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <ConfirmSheet
          title={`Remove ${what}?`}
          text={consequence}
          confirmLabel="Remove"
          onConfirm={onRemove}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
