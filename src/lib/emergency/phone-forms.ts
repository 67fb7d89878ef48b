import { z } from "zod/v3";
import { westernDigits } from "../parse-number";

export const MAX_LABEL_LENGTH = 40;
export const MAX_PHONE_LENGTH = 20;

/** "(602) 555-0100" becomes "602 555 0100". */
function tidyPhone(text: string): string {
  return (
    westernDigits(text)
      // Contacts apps wrap a copied number in invisible direction marks.
      .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
      .replace("＋", "+")
      // The (0) of "+44 (0)20…" is only dialled without the country code.
      .replace(/(\+\d+\s*)\(0\)/, "$1 ")
      .replace(/[\s()./\u2010-\u2015-]+/g, " ")
      .trim()
  );
}

function isPhone(text: string, minDigits: number): boolean {
  const digits = text.replace(/\D/g, "").length;
  return /^\+?[\d ]+$/.test(text) && digits >= minDigits && text.length <= MAX_PHONE_LENGTH;
}

function phoneMessage(minDigits: number): string {
  return `Enter ${minDigits}–${MAX_PHONE_LENGTH} digits and spaces, with + only at the start`;
}

const phoneField = z.string().transform(tidyPhone);
const labelMessage = `Enter a name of 1–${MAX_LABEL_LENGTH} characters`;

export const contactForm = z.object({
  label: z.string().trim().min(1, labelMessage).max(MAX_LABEL_LENGTH, labelMessage),
  phone: phoneField.refine((phone) => isPhone(phone, 3), phoneMessage(3)),
});

export const ownNumberForm = z.object({
  ownNumber: phoneField
    .refine((phone) => phone === "" || isPhone(phone, 2), phoneMessage(2))
    .transform((phone) => phone || null),
});
