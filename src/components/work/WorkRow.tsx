import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Row } from "@/components/ui/Row";

export function WorkRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon="tool"
      title="Work and rest"
      detail="Pace your work in this heat"
      onPress={() => navigation.navigate("Work")}
    />
  );
}
