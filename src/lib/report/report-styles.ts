import type { Paper } from "./paper";

/** Black, white and grey only, so that nothing is lost on a clinic's printer. */
export function reportStyles(paper: Paper): string {
  return `
    @page { size: ${paper.name}; margin: ${paper.margin}pt; }
    * { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: black; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
      border-bottom: 1.5pt solid; padding-bottom: 5pt; margin-bottom: 5pt; }
    h1 { font-size: 17pt; }
    h2 { font-size: 10.5pt; margin: 9pt 0 3pt; }
    .name { font-size: 11pt; overflow-wrap: anywhere; }
    .dates { text-align: right; white-space: nowrap; }
    table { width: 100%; border-collapse: collapse; }
    th, td { text-align: left; vertical-align: top; padding: 2.5pt 5pt; border-bottom: 0.5pt solid darkgray; }
    th { white-space: nowrap; }
    thead th { background: gainsboro; }
    small { display: block; font-size: 8pt; font-weight: normal; }
    .over-limit { background: black; color: white; font-weight: bold; }
    svg { display: block; width: 100%; height: 112pt; }
    .check-ins { font-size: 8pt; }
    footer { font-size: 8pt; margin-top: 9pt; }
    footer p { margin-top: 2pt; }`;
}
