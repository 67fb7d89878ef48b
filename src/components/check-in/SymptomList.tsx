import type { ReactNode } from "react";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useUnits } from "@/hooks/use-settings";
import type { Symptom } from "@/lib/check-in/check-in";
import { symptomName } from "@/lib/check-in/check-in-wording";

type Props = {
  title: string;
  symptoms: readonly Symptom[];
  chosen: Symptom[];
  onToggle: (symptom: Symptom) => void;
};

export function SymptomList({ title, symptoms, chosen, onToggle }: Props): ReactNode {
  const units = useUnits();
  return (
    <List title={title}>
      {symptoms.map((symptom) => (
        <Row
          key={symptom}
          title={symptomName(symptom, units)}
          checked={chosen.includes(symptom)}
          onPress={() => onToggle(symptom)}
        />
      ))}
    </List>
  );
}
