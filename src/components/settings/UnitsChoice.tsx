import type { ReactNode } from "react";
import { Choice } from "@/components/ui/Choice";
import { useUnits } from "@/hooks/use-settings";
import { UNITS_NAMES } from "@/lib/profile/profile";
import type { Units } from "@/lib/units";

const HINTS: Record<Units, string> = { metric: "°C, kg and ml", imperial: "°F, lb and US fl oz" };

export function UnitsChoice({ onChange }: { onChange: (units: Units) => void }): ReactNode {
  const units = useUnits();
  return (
    <Choice
      hideLabel
      label="Units"
      hint={HINTS[units]}
      options={UNITS_NAMES}
      value={units}
      onChange={onChange}
    />
  );
}
