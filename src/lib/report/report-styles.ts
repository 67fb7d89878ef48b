import type { Report } from "./report";

/** Black, white and grey only, so that nothing is lost on a clinic's printer. */
export function reportStyles({ paper, checkIns }: Report): string {
  return `
    @page { size: ${paper.name}; margin: ${paper.margin}pt; }
    * { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { font: ${typeSizePt(checkIns.length)}pt/1.25 -apple-system, Roboto, Arial, sans-serif; color: black; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 2rem;
      border-bottom: 1.5pt solid; padding-bottom: 0.5rem; margin-bottom: 0.5rem; }
    h1 { font-size: 1.8rem; }
    h2 { font-size: 1.15rem; margin: 0.9rem 0 0.3rem; }
    .name { font-size: 1.15rem; overflow-wrap: anywhere; }
    .dates { text-align: right; white-space: nowrap; }
    table { width: 100%; border-collapse: collapse; }
    th, td { text-align: left; vertical-align: top; padding: 0.25rem 0.5rem; border-bottom: 0.5pt solid darkgray; }
    th { white-space: nowrap; }
    thead th { background: gainsboro; }
    small { display: block; font-weight: normal; }
    small, .check-ins, footer { font-size: 0.88rem; }
    .check-ins th { width: 11rem; }
    .over-limit { background: black; color: white; font-weight: bold; white-space: nowrap; }
    svg { display: block; width: 100%; }
    footer { margin-top: 0.9rem; }
    footer p { margin-top: 0.25rem; }`;
}

/** Check-ins take room, so the type shrinks to keep the report on one page. */
function typeSizePt(checkInCount: number): number {
  if (checkInCount <= 2) return 10;
  return checkInCount <= 5 ? 9 : 8.5;
}
