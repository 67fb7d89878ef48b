import { createContext, use, useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import type { TypedOrigin } from "@/lib/weather/reading";
import { ReadingSheet } from "./ReadingSheet";

const OpenSheetContext = createContext<((where: TypedOrigin) => void) | null>(null);

/** Holds the sheet above the screens, whose cards may be replaced by new weather while one types. */
export function ReadingSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [where, setWhere] = useState<TypedOrigin | null>(null);
  return (
    <OpenSheetContext value={setWhere}>
      {children}
      {where ? <ReadingSheet where={where} onClose={() => setWhere(null)} /> : null}
    </OpenSheetContext>
  );
}

type Props = { look?: "primary" | "soft"; where?: TypedOrigin };

export function EnterReadingButton({ look = "soft", where = "outdoor" }: Props): ReactNode {
  const openSheet = use(OpenSheetContext);
  return <Button grow look={look} label="Enter a reading" onPress={() => openSheet?.(where)} />;
}
