import { triage, type CheckIn } from "../check-in/check-in";
import { feelingWords } from "../check-in/check-in-wording";
import { formatScore } from "../heat/risk-label";
import { formatDate } from "../time/time-wording";
import type { Units } from "../units";
import type { Report } from "./report";

// More than this many are merged into a row a day, so that the report stays on one page.
const MAX_ROWS = 7;

export function checkInSection({ days, checkIns, units }: Report): string {
  const byDay = days
    .map((day) => checkIns.filter((checkIn) => checkIn.dateKey === day.dateKey).reverse())
    .filter((group) => group.length > 0);
  const singly = byDay.flat().map((checkIn) => [checkIn]);
  if (singly.length === 0) return "";

  const rows = (singly.length <= MAX_ROWS ? singly : byDay).map((group) => row(group, units));
  return `
    <h2>How they felt (self-reported; ▲ the app said to call an ambulance)</h2>
    <table class="check-ins">${rows.join("")}</table>`;
}

function row(group: CheckIn[], units: Units): string {
  const unwell = group.filter((checkIn) => triage(checkIn) !== "fine");
  const telling = unwell.length > 0 ? unwell : group;
  const words = new Set(telling.flatMap((checkIn) => feelingWords(checkIn, units)));
  const mark = group.some((checkIn) => triage(checkIn) === "call") ? "▲ " : "";
  return `<tr><th>${when(group)}<small>${risk(group)}</small></th><td>${mark}${[...words].join("; ")}</td></tr>`;
}

function when(group: CheckIn[]): string {
  const [first] = group.map(({ dateKey, time }) => `${formatDate(dateKey)}, ${time}`);
  return group.length > 1 ? `${first}–${group.at(-1)?.time} (×${group.length})` : `${first}`;
}

function risk(group: CheckIn[]): string {
  const scores = group.map((checkIn) => checkIn.riskScore).filter((score) => score !== null);
  if (scores.length === 0) return "Risk unknown";
  return `Risk ${group.length > 1 ? "up to " : ""}${formatScore(Math.max(...scores))}`;
}
