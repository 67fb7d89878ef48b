// Unicode normalisation leaves these letters alone.
const PLAIN_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  ı: "i",
  đ: "d",
  ð: "d",
  ħ: "h",
  ə: "a",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};

/** A name without case, accents, spaces or punctuation: "St. John's" is "stjohns". */
export function searchKey(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\bsaint\b/g, "st")
    .replace(/[^a-z0-9]/g, (character) => PLAIN_LETTERS[character] ?? "");
}
