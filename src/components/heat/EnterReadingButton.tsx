import { use, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import type { TypedOrigin } from "@/lib/weather/reading";
import { OpenReadingSheet } from "./ReadingSheetHost";

type Props = { look?: "primary" | "soft"; where?: TypedOrigin };

export function EnterReadingButton({ look = "soft", where = "outdoor" }: Props): ReactNode {
  const openSheet = use(OpenReadingSheet);
  return <Button grow look={look} label="Enter a reading" onPress={() => openSheet?.(where)} />;
}
