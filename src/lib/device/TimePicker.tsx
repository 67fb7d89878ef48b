import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { TimePickerProps } from "../services";
import { clockTimeOf, instantOf } from "../time/local-time";

// Any date on which no clock changes, so that every time exists.
const PLAIN_DATE = "2025-01-15";

/** A wheel in the page on iOS, and a dialog on Android. */
export function TimePicker({ label, value, onChange, onClose }: TimePickerProps): ReactNode {
  const isDialog = Platform.OS === "android";
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? "default" : "spinner"}
      accessibilityLabel={label}
      value={new Date(instantOf(PLAIN_DATE, value))}
      onValueChange={(_event, date) => {
        // The dialog opens again if it is still mounted when its value changes.
        if (isDialog) onClose();
        onChange(clockTimeOf(date));
      }}
      onDismiss={onClose}
    />
  );
}
