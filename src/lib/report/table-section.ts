import { escape } from "html-escaper";
import { hasData, type Day } from "../diary/day";
import { formatScore } from "../heat/risk-label";
import { isOverLimit } from "../hydration/progress";
import { intakePhrase, intakeVerdict } from "../hydration/water-wording";
import { formatDate } from "../time/time-wording";
import { formatTemperature, type Units } from "../units";
import { originAndPlace } from "../weather/reading-wording";
import type { Report } from "./report";

export function tableSection({ days, made, units }: Report): string {
  const rows = days.map((day) => {
    const unfinished = day.dateKey === made.dateKey ? "<small>Today, unfinished</small>" : "";
    const cells = hasData(day)
      ? temperatureCell(day, units) + riskCell(day) + waterCell(day, units)
      : `<td colspan="3">No data</td>`;
    return `<tr class="day"><th>${formatDate(day.dateKey)}${unfinished}</th>${cells}</tr>`;
  });
  return `
    <h2>Day by day</h2>
    <table>
      <thead><tr><th>Day</th><th>Highest air temperature</th><th>Highest risk (0–100)</th><th>Water logged</th></tr></thead>
      <tbody>${rows.join("")}</tbody>
    </table>`;
}

function temperatureCell({ maxTempC, maxTempOrigin, maxTempPlace }: Day, units: Units): string {
  if (maxTempC === null || maxTempOrigin === null) return "<td>No reading</td>";
  const source = escape(originAndPlace(maxTempOrigin, maxTempPlace));
  return `<td>${formatTemperature(maxTempC, units)}<small>${source}</small></td>`;
}

function riskCell({ maxRisk, maxRiskOrigin }: Day): string {
  if (maxRisk === null || maxRiskOrigin === null) return "<td>No reading</td>";
  return `<td>${formatScore(maxRisk)}<small>${originAndPlace(maxRiskOrigin, null)}</small></td>`;
}

function waterCell(day: Day, units: Units): string {
  const style = isOverLimit(day) ? ` class="over-limit"` : "";
  return `<td${style}>${intakePhrase(day, units)}<small>${intakeVerdict(day) ?? ""}</small></td>`;
}
