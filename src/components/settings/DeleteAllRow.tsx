import { useState, type ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { deleteAllData } from "@/lib/privacy/delete-all-data";

export function DeleteAllRow(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const deleteAll = useAction(deleteAllData, "Couldn't delete everything");
  return (
    <>
      <Row
        icon="trash-2"
        tone="extreme"
        ink="extreme"
        title="Delete all data"
        onPress={() => setIsAsking(true)}
      />
      {isAsking ? (
        <ConfirmSheet
          title="Delete all data?"
          text="Your profile, diary, contacts and settings will be erased from this phone. There is no copy anywhere else, so this can't be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteAll.mutate}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
