import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DayCard } from "@/components/diary/DayCard";
import { Screen } from "@/components/frame/Screen";
import { Deferred } from "@/components/ui/Deferred";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useWeek } from "@/hooks/use-diary";
import { useToday } from "@/hooks/use-now";
import { layout } from "@/theme";

const DRAWN_FIRST = 4;

export function DiaryScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const cards = useWeek()
    .map((day) => <DayCard key={day.dateKey} day={day} today={today} />)
    .reverse();
  return (
    <Screen title="Diary">
      <View style={layout.wrap}>
        <Button
          grow
          icon="share"
          label="Export PDF"
          onPress={() => navigation.navigate("Export")}
        />
        <Button
          grow
          look="soft"
          icon="heart"
          label="Check in"
          onPress={() => navigation.navigate("CheckIn")}
        />
      </View>
      {cards.slice(0, DRAWN_FIRST)}
      <Deferred>
        {cards.slice(DRAWN_FIRST)}
        <Text variant="small" ink="neutral" style={layout.centredText}>
          Older days are deleted. Export a PDF to keep them.
        </Text>
      </Deferred>
    </Screen>
  );
}
