import { useState, type ReactNode } from "react";
import { Trouble } from "@/components/frame/Trouble";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useAction } from "@/hooks/use-action";
import type { Runtime } from "@/lib/runtime";
import { resetUnreadableSettings, type StartFault } from "@/lib/start-up";

type Reset = { label: string; warning: string; run: (app: Runtime) => void | Promise<void> };

const FAULTS: Record<StartFault, { title: string; text: string; reset?: Reset }> = {
  settings: {
    title: "Your settings couldn't be read",
    text: "Nothing has been deleted. Try again, or restart your phone.",
    reset: {
      label: "Reset settings",
      warning:
        "Only what can't be read is erased, so check your profile and contacts afterwards. Your diary stays.",
      run: resetUnreadableSettings,
    },
  },
  diary: {
    title: "Your diary couldn't be opened",
    text: "Nothing has been deleted. Check that your phone has free space, then try again.",
    reset: {
      label: "Start a new diary",
      warning:
        "The drinks, readings and check-ins of the last 7 days are erased. Your settings stay.",
      run: (app) => app.db.erase(),
    },
  },
  newerVersion: {
    title: "Update Noonshade",
    text: "Your records were saved by a newer version. They are safe, and will open once you update.",
  },
};

export function StartFaultScreen({
  fault,
  onRetry,
}: {
  fault: StartFault;
  onRetry: () => void;
}): ReactNode {
  const { title, text, reset } = FAULTS[fault];
  return (
    <Trouble title={title} text={text}>
      <Button grow label="Try again" onPress={onRetry} />
      {reset ? <ResetButton reset={reset} onDone={onRetry} /> : null}
    </Trouble>
  );
}

function ResetButton({ reset, onDone }: { reset: Reset; onDone: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const erase = useAction(reset.run, "Couldn't erase that");
  return (
    <>
      <Button grow look="soft" label={reset.label} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <ConfirmSheet
          title={`${reset.label}?`}
          text={reset.warning}
          confirmLabel="Erase"
          onConfirm={() => erase.mutate(undefined, { onSuccess: onDone })}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
