import { DAY_END, DAY_START } from "@/lib/heat/hours";
import { MAX_SCORE } from "@/lib/heat/risk-score";
import { minuteOfDay, type ClockTime } from "@/lib/time/local-time";
import { size } from "@/theme";

export const GRAPH_HEIGHT = 230;

export type GraphScale = {
  width: number;
  hourWidth: number;
  x: (time: ClockTime) => number;
  y: (score: number) => number;
};

// Room for the axis labels, and above the plot for the peak's button.
const MARGIN = { top: size.target, right: 10, bottom: 24, left: 30 };

export function graphScale(width: number): GraphScale {
  const firstMinute = minuteOfDay(DAY_START);
  const minuteWidth = (width - MARGIN.left - MARGIN.right) / (minuteOfDay(DAY_END) - firstMinute);
  const plotHeight = GRAPH_HEIGHT - MARGIN.top - MARGIN.bottom;
  return {
    width,
    hourWidth: 60 * minuteWidth,
    x: (time) => MARGIN.left + (minuteOfDay(time) - firstMinute) * minuteWidth,
    y: (score) => MARGIN.top + (1 - score / MAX_SCORE) * plotHeight,
  };
}
