import type { ReactNode } from "react";
import { Choice } from "@/components/ui/Choice";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { lastSentAt, nextReminderAt } from "@/lib/reminders/plan-log";
import { formatMoment } from "@/lib/time/time-wording";

const INTERVALS: Record<string, string> = { 1: "1 h", 2: "2 h", 3: "3 h", 4: "4 h" };

export function IntervalChoice({
  value,
  onChange,
}: {
  value: number;
  onChange: (hours: number) => void;
}): ReactNode {
  const now = useNow();
  const log = useSettings("planLog");
  const last = lastSentAt(log, now);
  const next = nextReminderAt(log, now);
  const hint = [
    last && `Last: ${formatMoment(last, now)}`,
    next && `Next: ${formatMoment(next, now)}`,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Choice
      label="Remind every"
      hint={hint}
      options={INTERVALS}
      value={String(value)}
      onChange={(hours) => onChange(Number(hours))}
    />
  );
}
