/** In points. */
export type Paper = { name: "A4" | "letter"; width: number; height: number; margin: number };

const A4: Paper = { name: "A4", width: 595, height: 842, margin: 32 };
const LETTER: Paper = { name: "letter", width: 612, height: 792, margin: 32 };

const LETTER_REGIONS = "US CA MX PR PH CL CO VE CR GT PA SV NI BZ".split(" ");

export function paperFor(region: string | null): Paper {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}
