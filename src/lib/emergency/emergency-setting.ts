import { nanoid } from "nanoid/non-secure";
import { z } from "zod/v3";
import type { Runtime } from "../runtime";

const contactSchema = z.object({ id: z.string(), label: z.string(), phone: z.string() });

export const emergencySchema = z.object({
  /** Null is automatic. */
  ownNumber: z.string().nullable(),
  contacts: z.array(contactSchema),
});

export type EmergencySetting = z.infer<typeof emergencySchema>;
/** A contact in a form. A new one has no id yet. */
export type ContactDraft = { id?: string; label: string; phone: string };

export function saveOwnNumber(
  app: Runtime,
  change: Pick<EmergencySetting, "ownNumber">,
): Promise<void> {
  return app.settings.emergency.save(change);
}

/** Adds the contact, or replaces the one with its id. */
export function saveContact(app: Runtime, { id, ...details }: ContactDraft): Promise<void> {
  const { contacts } = app.settings.emergency.getState();
  return app.settings.emergency.save({
    contacts: id
      ? contacts.map((contact) => (contact.id === id ? { id, ...details } : contact))
      : [...contacts, { id: nanoid(), ...details }],
  });
}

export function removeContact(app: Runtime, id: string): Promise<void> {
  const { contacts } = app.settings.emergency.getState();
  return app.settings.emergency.save({ contacts: contacts.filter((contact) => contact.id !== id) });
}
