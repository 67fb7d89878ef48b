export const NOTIFICATION_KINDS = ["water", "heat", "shift", "recheck"] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** As they are named in Settings, and in Android's list of channels. */
export const KIND_NAMES: Record<NotificationKind, string> = {
  water: "Water reminders",
  heat: "Heat warnings",
  shift: "Shift alerts",
  recheck: "Check-in reminders",
};

export type PlannedNotification = {
  /** The same in every plan, so that planning again never doubles a notification. */
  id: string;
  kind: NotificationKind;
  at: number;
  title: string;
  body: string;
  /** The label of the button that logs a glass, if it has one. */
  drinkAction?: string;
  /** Must come on time. On Android the others can be up to an hour late. */
  exact?: boolean;
};

/** Differs whenever a pending notification has to be replaced. */
export function signatureOf({ at, title, body, drinkAction, exact }: PlannedNotification): string {
  return [at, title, body, drinkAction, Boolean(exact)].join("|");
}
