import { createContext, useState, type ReactNode } from "react";
import type { TypedOrigin } from "@/lib/weather/reading";
import { ReadingSheet } from "./ReadingSheet";

export const OpenReadingSheet = createContext<((where: TypedOrigin) => void) | null>(null);

/** Holds the sheet above the screens, whose cards may be replaced by new weather while one types. */
export function ReadingSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [where, setWhere] = useState<TypedOrigin | null>(null);
  return (
    <OpenReadingSheet value={setWhere}>
      {children}
      {where ? <ReadingSheet where={where} onClose={() => setWhere(null)} /> : null}
    </OpenReadingSheet>
  );
}
