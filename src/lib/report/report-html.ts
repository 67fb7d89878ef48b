import { HOW_THE_SCORE_WORKS } from "../heat/heat-wording";
import { chartSection } from "./chart-section";
import { checkInSection } from "./check-in-section";
import { headingSection } from "./heading-section";
import type { Report } from "./report";
import { reportStyles } from "./report-styles";
import { tableSection } from "./table-section";

export function reportHtml(report: Report): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Noonshade heat diary</title>
    <style>${reportStyles(report)}</style>
  </head>
  <body>
    ${headingSection(report)}
    ${tableSection(report)}
    ${chartSection(report)}
    ${checkInSection(report)}
    <footer>
      <p>Temperatures are of the air, not the body. “Forecast” figures were predicted, “Weather”
      ones reported for the place, and “Typed” ones entered by the user. They don't show where the
      person spent the day. Water is what was logged; the goal is the app's estimate.</p>
      <p>${HOW_THE_SCORE_WORKS.join(" ")}</p>
      <p><b>This report is not medical advice or a diagnosis.</b></p>
    </footer>
  </body>
</html>`;
}
