import { z } from "zod/v3";

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const spanSchema = z.object({ start: clockTime, end: clockTime });

export const reminderSchema = z.object({
  enabled: z.boolean(),
  intervalHours: z.number().int().min(1).max(4),
  waking: spanSchema,
  /** Null follows the waking hours. */
  quiet: spanSchema.nullable(),
  heatWarnings: z.boolean(),
  /** Android 13+ reports "denied" before it has asked, so the app has to remember. */
  permissionAsked: z.boolean(),
});

export type ReminderSetting = z.infer<typeof reminderSchema>;

/** Part of every day. It may cross midnight, and excludes its end. */
export type Span = z.infer<typeof spanSchema>;
