import type { Day } from "../diary/day";
import { MAX_SCORE } from "../heat/risk-score";
import { isOverLimit } from "../hydration/progress";
import { formatDate } from "../time/time-wording";
import { shownValue, VOLUME } from "../units";
import type { Report } from "./report";

const WIDTH = 720;
const HEIGHT = 150;
const PANEL_WIDTH = 340;
const BASELINE = 130;
const TALLEST_BAR = 94;

type Bar = { day: Day; value: number | null; mark?: number; isBlack?: boolean };

export function chartSection({ days, units }: Report): string {
  const volume = (ml: number): number => shownValue(VOLUME, ml, units);
  const risk = days.map((day): Bar => ({ day, value: day.maxRisk }));
  const water = days.map((day): Bar => ({
    day,
    value: day.totalMl > 0 ? volume(day.totalMl) : null,
    mark: volume(day.goalMl),
    isBlack: isOverLimit(day),
  }));
  const mostWater = volume(Math.max(...days.flatMap((day) => [day.totalMl, day.goalMl])));
  const waterTitle = `Water, ${VOLUME[units].symbol} (dashes: goal or limit; black: over limit)`;

  return `
    <h2>The week</h2>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="11" role="img" aria-label="Risk and water by day">
      ${panel("Highest risk, 0–100", risk, MAX_SCORE, 0)}
      ${panel(waterTitle, water, mostWater, WIDTH - PANEL_WIDTH)}
    </svg>`;
}

function panel(title: string, bars: Bar[], most: number, left: number): string {
  const step = PANEL_WIDTH / bars.length;
  const columns = bars.map(
    (bar, index) => `
      <g transform="translate(${(index + 0.5) * step} ${BASELINE})" text-anchor="middle">
        ${column(bar, TALLEST_BAR / most)}
        <text y="15">${formatDate(bar.day.dateKey, "weekday")}</text>
      </g>`,
  );
  return `
    <g transform="translate(${left})">
      <text y="12" font-weight="bold">${title}</text>
      ${columns.join("")}
      <path d="M0 ${BASELINE}h${PANEL_WIDTH}" stroke="black"/>
    </g>`;
}

function column({ value, mark = 0, isBlack }: Bar, scale: number): string {
  if (value === null) return `<text y="-5">–</text>`;
  const dashes = `<path d="M-20 ${-mark * scale}h40" stroke="black" stroke-dasharray="4 2"/>`;
  return `
    <path d="M-12 0v${-value * scale}h24V0z" fill="${isBlack ? "black" : "silver"}"/>
    ${mark > 0 ? dashes : ""}
    <text y="${-Math.max(value, mark) * scale - 5}">${value}</text>`;
}
