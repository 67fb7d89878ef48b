// The zeros of Arabic-Indic, Persian, Devanagari and full-width digits. One to nine follow each.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// One mark between groups of three digits, then perhaps decimals after a different mark.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

export function westernDigits(text: string): string {
  return text.replace(/[^\x00-\x7f]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Reads a number as people type it: "93,5", "1.000", "1 000", "٣٤". Null if it is unreadable. */
export function parseNumber(text: string): number | null {
  const tidy = westernDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, "")
    .replace(/[٫．]/g, ".")
    .replace(/[٬，،]/g, ",")
    .replace(/\s/g, " ")
    .trim();
  const unsigned = tidy.replace(/^[-−+]/, "");
  const sign = /^[-−]/.test(tidy) ? -1 : 1;

  const [, groups, , decimals = "0"] = GROUPED.exec(unsigned) ?? [];
  if (groups) return sign * Number(`${groups.replace(/\D/g, "")}.${decimals}`);
  if (PLAIN.test(unsigned)) return sign * Number(unsigned.replace(",", "."));
  return null;
}
