import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Row } from "@/components/ui/Row";
import { useRuntime } from "@/hooks/use-runtime";
import type { TimePickerProps } from "@/lib/services";

export function TimeRow(props: Omit<TimePickerProps, "onClose">): ReactNode {
  const { TimePicker } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const toggle = (): void => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };
  return (
    <>
      <Row title={props.label} value={props.value} onPress={toggle} />
      {isOpen ? <TimePicker {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
