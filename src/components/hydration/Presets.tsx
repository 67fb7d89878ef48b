import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/use-action";
import { useSetting, useUnits } from "@/hooks/use-settings";
import { servingName, servings, type Serving } from "@/lib/hydration/drink";
import { logDrink } from "@/lib/hydration/edit-drinks";
import { layout } from "@/theme";

export function Presets(): ReactNode {
  const offered = servings(useSetting("profile", (profile) => profile.cupMl));
  // Three across, or two by two with a cup, for as long as the labels fit.
  const cell = { flexGrow: 1, minWidth: offered.length === 3 ? "30%" : "48%" } as const;
  return (
    <View style={layout.wrap}>
      {offered.map((serving) => (
        <View key={serving.source} style={cell}>
          <PresetButton serving={serving} />
        </View>
      ))}
    </View>
  );
}

function PresetButton({ serving }: { serving: Serving }): ReactNode {
  const name = servingName(serving, useUnits());
  const log = useAction((app) => {
    logDrink(app, serving);
    app.feedback.haptic();
  }, "Couldn't save that drink");
  return (
    <Button large look="water" label={`+${name}`} aria-label={`Add ${name}`} onPress={log.mutate} />
  );
}
