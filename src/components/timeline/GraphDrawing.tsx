import type { ReactNode } from "react";
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";
import { riskTone } from "@/components/heat/risk-tone";
import { DAY_END, DAY_START, runsOf, type Run, type ScoredHour } from "@/lib/heat/hours";
import { BAND_START } from "@/lib/heat/risk-label";
import { MAX_SCORE } from "@/lib/heat/risk-score";
import type { ClockTime } from "@/lib/time/local-time";
import { useColors } from "@/theme";
import { GRAPH_HEIGHT, type GraphScale } from "./graph-scale";
import { GRID_SCORES } from "./GraphAxes";

const BAND_SIZE = 25;

export type TypedMark = { id: number; time: ClockTime; score: number };

type Props = {
  scale: GraphScale;
  points: ScoredHour[];
  selected: ScoredHour | undefined;
  typed: TypedMark[];
  nowTime: ClockTime | null;
};

export function GraphDrawing({
  scale: { width, x, y },
  points,
  selected,
  typed,
  nowTime,
}: Props): ReactNode {
  const colors = useColors();
  const runs = runsOf(points);
  const corners = (run: Run): string =>
    run.map((hour) => `${x(hour.time)} ${y(hour.score)}`).join("L");
  // "h0" gives a lone hour a dot.
  const line = runs.map((run) => `M${corners(run)}h0`).join("");
  const area = runs.map((run) => `M${x(run[0].time)} ${y(0)}L${corners(run)}V${y(0)}Z`).join("");
  const grid = GRID_SCORES.map((score) => `M${x(DAY_START)} ${y(score)}H${x(DAY_END)}`).join("");

  return (
    <Svg width={width} height={GRAPH_HEIGHT}>
      <Defs>
        <LinearGradient
          id="bands"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={y(0)}
          y2={y(MAX_SCORE)}
        >
          {Object.values(BAND_START).flatMap((start) =>
            [start, start + BAND_SIZE - 0.5].map((score) => (
              <Stop
                key={score}
                offset={score / MAX_SCORE}
                stopColor={colors.mark[riskTone(start)]}
              />
            )),
          )}
        </LinearGradient>
      </Defs>
      {/* Hides the peak's highlight, which would muddy the bands' colours. */}
      <Path d={area} fill={colors.card} fillOpacity={0.75} />
      <Path d={grid} stroke={colors.mark.neutral} strokeOpacity={0.45} strokeDasharray="3 4" />
      <Path d={area} fill="url(#bands)" fillOpacity={0.2} />
      <Path
        d={line}
        fill="none"
        stroke="url(#bands)"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {nowTime ? (
        <Path
          d={`M${x(nowTime)} ${y(MAX_SCORE)}V${y(0)}`}
          stroke={colors.mark.action}
          strokeWidth={2}
        />
      ) : null}
      {typed.map(({ id, time, score }) => (
        <Rect
          key={id}
          x={x(time) - 5}
          y={y(score) - 5}
          width={10}
          height={10}
          rx={2}
          fill={colors.mark[riskTone(score)]}
          stroke={colors.ink.main}
        />
      ))}
      {selected ? (
        <Circle
          cx={x(selected.time)}
          cy={y(selected.score)}
          r={6.5}
          fill={colors.mark[riskTone(selected.score)]}
          stroke={colors.card}
          strokeWidth={2.5}
        />
      ) : null}
    </Svg>
  );
}
