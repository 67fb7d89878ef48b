import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { TextField } from "@/components/ui/TextField";
import type { TimePickerProps } from "@/lib/services";
import { space } from "@/theme";

/** The phone's picker draws nothing in a browser, so here the time is typed. */
export function TypedTimePicker({ label, value, onChange, onClose }: TimePickerProps): ReactNode {
  const [text, setText] = useState("");
  const type = (typed: string): void => {
    setText(typed);
    if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(typed)) return;
    onClose();
    onChange(typed);
  };
  return (
    <View style={{ padding: space.lg }}>
      <TextField
        autoFocus
        label={`${label} (HH:MM)`}
        placeholder={value}
        value={text}
        onChangeText={type}
        maxLength={5}
      />
    </View>
  );
}
