import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";
import type { TimePickerProps } from "../services";
import { clockTimeOf, instantOf, type ClockTime } from "../time/local-time";

export const TimePicker = Platform.OS === "android" ? TimeDialog : TimeWheel;

function TimeWheel({ label, value, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      value={asDate(value)}
      onValueChange={(_event, date) => onChange(clockTimeOf(date))}
    />
  );
}

/** Opened once. The library's component would reset the dialog on every render. */
function TimeDialog({ value, onChange, onClose }: TimePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: asDate(value),
      onValueChange: (_event, date) => {
        onClose();
        onChange(clockTimeOf(date));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}

/** On a date when no clock changes, so that every time exists. */
function asDate(time: ClockTime): Date {
  return new Date(instantOf("2025-01-15", time));
}
