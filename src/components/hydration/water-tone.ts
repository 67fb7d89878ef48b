import { isOverLimit, type Intake } from "@/lib/hydration/progress";
import type { Tone } from "@/theme";

export function waterTone(intake: Intake): Tone {
  return isOverLimit(intake) ? "extreme" : "water";
}
