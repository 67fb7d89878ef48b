import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Deferred } from "@/components/ui/Deferred";
import { Card, CardTitle, useCardInnerWidth } from "@/components/ui/Card";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/use-now";
import {
  hourCovering,
  isDaytime,
  placeNow,
  worstHour,
  type Run,
  type ScoredHour,
} from "@/lib/heat/hours";
import { formatScore } from "@/lib/heat/risk-label";
import { MAX_SCORE } from "@/lib/heat/risk-score";
import { GRAPH_HEIGHT, graphScale } from "./graph-scale";
import { GraphAxes } from "./GraphAxes";
import { GraphDrawing, type TypedMark } from "./GraphDrawing";
import { HourFigures } from "./HourFigures";
import { PeakBlock } from "./PeakBlock";

type Props = {
  detail: string;
  points: ScoredHour[];
  typed: TypedMark[];
  isToday: boolean;
  peak: Run | undefined;
  onPeakPress: () => void;
};

export function RiskGraph({ detail, points, typed, isToday, peak, onPeakPress }: Props): ReactNode {
  const now = useNow();
  const scale = graphScale(useCardInnerWidth());
  const [touchedAt, setTouchedAt] = useState<number>();
  const selected = hourCovering(points, touchedAt ?? now) ?? (peak ? worstHour(peak) : points[0]);
  const { time } = placeNow(points, now);
  const nowTime = isToday && isDaytime(time) ? time : null;

  return (
    <Card>
      <CardTitle icon="trending-up" title="Risk by the hour" detail={detail} />
      <View style={styles.graph}>
        {peak ? <PeakBlock peak={peak} scale={scale} onPress={onPeakPress} /> : null}
        <View aria-hidden style={styles.drawing}>
          <GraphDrawing
            scale={scale}
            points={points}
            selected={selected}
            typed={typed}
            nowTime={nowTime}
          />
          <GraphAxes scale={scale} nowTime={nowTime} />
        </View>
        <Deferred>
          {points.map((hour) => (
            <Tappable
              key={hour.at}
              aria-label={`${hour.time}, ${formatScore(hour.score)}`}
              onPress={() => setTouchedAt(hour.at)}
              style={[
                styles.hour,
                {
                  top: scale.y(MAX_SCORE),
                  left: scale.x(hour.time) - scale.hourWidth / 2,
                  width: scale.hourWidth,
                },
              ]}
            />
          ))}
        </Deferred>
      </View>
      {typed.length > 0 ? (
        <Text variant="caption" ink="neutral">
          Squares are your own readings.
        </Text>
      ) : null}
      {selected ? <HourFigures hour={selected} points={points} onSelect={setTouchedAt} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  graph: { height: GRAPH_HEIGHT },
  drawing: { pointerEvents: "none" },
  hour: { position: "absolute", bottom: 0 },
});
