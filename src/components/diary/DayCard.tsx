import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { hasData, type Day } from "@/lib/diary/day";
import type { DateKey } from "@/lib/time/local-time";
import { dayName } from "@/lib/time/time-wording";
import { layout, space } from "@/theme";
import { DayFigures } from "./DayFigures";

export const DayCard = memo(function DayCard({
  day,
  today,
}: {
  day: Day;
  today: DateKey;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Tappable
      testID={`diary-day-${day.dateKey}`}
      onPress={() => navigation.navigate("Day", { dateKey: day.dateKey })}
    >
      <Card style={styles.card}>
        <View style={layout.row}>
          <View style={[layout.spread, layout.fill]}>
            <Text variant="heading">{dayName(day.dateKey, today)}</Text>
            <Text variant="small" ink="neutral">
              {remark(day, today)}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </View>
        {hasData(day) ? <DayFigures day={day} /> : null}
      </Card>
    </Tappable>
  );
});

function remark(day: Day, today: DateKey): string {
  if (!hasData(day)) return "No data";
  const checkIns = day.checkInCount === 1 ? "1 check-in" : `${day.checkInCount} check-ins`;
  return [day.checkInCount > 0 && checkIns, day.dateKey === today && "Unfinished"]
    .filter(Boolean)
    .join(" · ");
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: 10 } });
