import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { formatMoment } from "@/lib/time/time-wording";
import { layout } from "@/theme";
import { CONTROLS } from "./controls";
import { PlannedList } from "./PlannedList";
import type { Rig } from "./rig";

type Props = { rig: Rig; onApply: (name: string, value: string) => void; onClose: () => void };

export function DevControl({ rig, onApply, onClose }: Props): ReactNode {
  const { weather, location, notifications } = rig.world;
  const chosen: Record<string, string> = { weather, location, notifications };
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <Sheet
          title="Dev control"
          onClose={onClose}
          actions={<Button label="Done" onPress={onClose} />}
        >
          <Text>{`It is ${formatMoment(rig.services.now(), 0)}. A sample or a scenario replaces all data.`}</Text>
          {Object.entries(CONTROLS).map(([name, { options }]) => (
            <Field key={name} label={name}>
              <View style={layout.wrap}>
                {options.map((option) => (
                  <Button
                    key={option}
                    look={chosen[name] === option ? "primary" : "soft"}
                    label={option}
                    aria-label={`${name} ${option}`}
                    onPress={() => onApply(name, option)}
                  />
                ))}
              </View>
            </Field>
          ))}
          <PlannedList rig={rig} onAnswered={onClose} />
        </Sheet>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
